import { assert, asyncProperty, constantFrom, integer, record, uniqueArray } from 'fast-check';
import { HOUR_MS } from '../../src/constants/time';
import { groupMatters } from '../../src/domain/overview';
import createServices from '../../src/services/createServices';
import { buildHearing, buildMatter, MATTER_ID, NOW } from '../fakes/records';
import { createPhone } from '../support/phone';

const hearingsArbitrary = uniqueArray(
  record({
    step: integer({ min: -30, max: 30 }),
    outcomeType: constantFrom(null, 'adjourned', 'finished'),
  }),
  {
    selector: ({ step }) => step,
    maxLength: 6,
  },
).map((entries) =>
  entries.map(({ step, outcomeType }) =>
    buildHearing({
      startsAt: NOW + step * 8 * HOUR_MS,
      outcomeType: step > 0 ? null : outcomeType,
    }),
  ),
);

const describeCard = (hearings) => {
  const { upcoming, earlier } = groupMatters({ matters: [buildMatter()], hearings }, NOW);
  const [{ hearing, isUpcoming, courtDayHearing, prompt }] = [...upcoming, ...earlier];
  return [hearing?.id, isUpcoming, courtDayHearing?.id, prompt?.type, prompt?.hearing?.id];
};

test('listCurrentHearings gives a matter the same card and prompt as all of its hearings', async () => {
  const cardProperty = asyncProperty(hearingsArbitrary, async (hearings) => {
    const { hearingRepository } = await createServices(
      await createPhone({ tables: { matters: [buildMatter()], hearings } }),
    );

    expect(describeCard(await hearingRepository.listCurrentHearings(NOW))).toEqual(
      describeCard(await hearingRepository.listHearings(MATTER_ID)),
    );
  });

  await assert(cardProperty, { seed: 1, numRuns: 200 });
});
