import { boolean, mixed } from 'yup';
import {
  fromHearingFormValues,
  hearingFormSchema,
  resolveStart,
  toNextHearingFormValues,
} from './hearingForm';
import { outcomeSchema } from './schemas';

export const requiresNewHearing = (outcomeType, isNextDateSaved) =>
  outcomeType === 'adjourned' && !isNextDateSaved;

const isAfterAdjournedHearing = (date, { parent, options: { context } }) => {
  const start = resolveStart(parent, context.deviceTimeZone);
  return start === null || start.startsAt > context.adjournedStartsAt;
};

const nextHearingSchema = hearingFormSchema.shape({
  date: hearingFormSchema.fields.date.test(
    'afterAdjournedHearing',
    'Choose a date after the last hearing',
    isAfterAdjournedHearing,
  ),
});

/** Requires `{ deviceTimeZone, adjournedStartsAt }` as the validation context. */
export const outcomeFormSchema = outcomeSchema.shape({
  isNextDateSaved: boolean(),
  shouldResetBringList: boolean(),
  hasBailChanged: boolean(),
  hearing: mixed().when(['outcomeType', 'isNextDateSaved'], (values, schema) =>
    requiresNewHearing(...values) ? nextHearingSchema : schema,
  ),
});

/** `laterHearing` is the matter's first stored hearing after `hearing`, if there is one. */
export const toOutcomeFormValues = (hearing, laterHearing) => ({
  outcomeType: hearing.outcomeType ?? '',
  outcome: hearing.outcome ?? '',
  isNextDateSaved: hearing.outcomeType === 'adjourned' && Boolean(laterHearing),
  shouldResetBringList: false,
  hasBailChanged: false,
  hearing: toNextHearingFormValues(hearing),
});

/** Returns the new hearing that the form `values` adjourn to, or null. */
export const buildAdjournedHearing = ({ outcomeType, isNextDateSaved, hearing }, deviceTimeZone) =>
  requiresNewHearing(outcomeType, isNextDateSaved)
    ? fromHearingFormValues(hearing, deviceTimeZone)
    : null;
