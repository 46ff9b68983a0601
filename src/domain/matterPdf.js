import { BAIL_STATUS_LABELS, CONTACT_ROLE_LABELS, MATTER_TYPE_LABELS } from '../constants/labels';
import { PRINT_STYLESHEET } from '../styles/printStyles';
import { formatDateWithYear, formatTime } from '../utils/dateFormat';
import { buildHtml } from '../utils/html';
import { joinDetails } from '../utils/textFormat';
import { formatWeekdays, hasReportingReminders } from './caseFile';
import { formatHearingLocation } from './hearingText';
import { formatZoneName } from './timeZones';

// `content` is `{ matter, hearing, caseFile, prepItems, scriptBody }`. A render function returns
// a falsy value when it has nothing to print.

const renderText = (text) => text && buildHtml`<p class="text" dir="auto">${text}</p>`;

const renderLabelledText = (label, text) =>
  text && buildHtml`<small>${label}</small>${renderText(text)}`;

const renderItem = ({ text, done }) =>
  buildHtml`<div class="item"><span class="box">${done && '✓'}</span>${renderText(text)}</div>`;

const renderHearing = (hearing) => {
  const { localDateTime, timeZone, address, courtPhone } = hearing;
  const dateTime = `${formatDateWithYear(localDateTime)}, ${formatTime(localDateTime)}`;
  return [
    buildHtml`<p class="date">${dateTime} <small>${formatZoneName(timeZone)}</small></p>`,
    [formatHearingLocation(hearing), address, courtPhone && `Court phone ${courtPhone}`].map(
      renderText,
    ),
  ];
};

const renderCharge = ({ description, code }) =>
  buildHtml`<li>${joinDetails(description, code)}</li>`;

const renderBail = (bail) => [
  buildHtml`<p><strong>${BAIL_STATUS_LABELS[bail.status]}</strong></p>`,
  renderLabelledText('Conditions', bail.conditions),
  renderLabelledText(
    'Reporting days',
    bail.reportingDays ?? (hasReportingReminders(bail) && formatWeekdays(bail.reportingWeekdays)),
  ),
];

const renderContact = ({ role, name, organisation, phone, email, reference }) =>
  renderLabelledText(
    CONTACT_ROLE_LABELS[role],
    joinDetails(name, organisation, phone, email, reference),
  );

const renderQuestion = (question) => [
  renderItem(question),
  !question.answer && buildHtml`<div class="blank"></div>`,
];

/** Lists the sections that have content, in print order. One with `isPrivate` starts unchecked. */
export const listAvailableSections = ({ hearing, caseFile, prepItems, scriptBody }) => {
  const { charges, bail, lawyer, prosecutor, notes, nextSteps } = caseFile;
  const listItems = (kind) => prepItems.filter((item) => item.kind === kind);

  return [
    { key: 'hearing', title: 'Hearing', body: [hearing && renderHearing(hearing)] },
    {
      key: 'charges',
      title: 'Charges',
      body: [charges.length > 0 && buildHtml`<ol>${charges.map(renderCharge)}</ol>`],
    },
    { key: 'bail', title: 'Bail', body: [bail && renderBail(bail)] },
    {
      key: 'contacts',
      title: 'Contacts',
      body: [lawyer, prosecutor].filter(Boolean).map(renderContact),
    },
    { key: 'bring', title: 'Documents to bring', body: listItems('bring').map(renderItem) },
    {
      key: 'questions',
      title: 'Questions for lawyer',
      body: listItems('question').map(renderQuestion),
    },
    {
      key: 'answers',
      title: "Lawyer's answers",
      isPrivate: true,
      body: listItems('question').map(({ text, answer }) => renderLabelledText(text, answer)),
    },
    {
      key: 'notes',
      title: 'Notes and next steps',
      isPrivate: true,
      body: [renderLabelledText('Notes', notes), renderLabelledText('Next steps', nextSteps)],
    },
    { key: 'script', title: 'Court script', body: [renderText(scriptBody)] },
  ].filter((section) => section.body.some(Boolean));
};

/** Returns the HTML document of the court pack, with the available sections among `sectionKeys`. */
export const buildMatterPdfHtml = (content, sectionKeys) => {
  const { matter } = content;
  const sections = listAvailableSections(content)
    .filter(({ key }) => sectionKeys.includes(key))
    .map(
      ({ key, title, body }) =>
        buildHtml`<section class="${key}"><h2>${title}</h2>${body}</section>`,
    );

  return buildHtml`<!DOCTYPE html>
    <html lang="en-AU">
      <head><meta charset="utf-8"><title>Notes</title><style>${PRINT_STYLESHEET}</style></head>
      <body>
        <header>
          <h1 dir="auto">${matter.title}</h1>
          <p>${joinDetails(MATTER_TYPE_LABELS[matter.matterType], matter.reference)}</p>
          <small>My own notes. Not a court document, and not legal advice.</small>
        </header>
        ${sections}
      </body>
    </html>`.markup;
};
