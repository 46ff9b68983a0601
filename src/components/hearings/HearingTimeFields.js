import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDeviceTimeZone, useTime } from '../../contexts/TimeContext';
import { listMistakeNotes, resolveStart } from '../../domain/hearingForm';
import { formatDayDistance } from '../../domain/hearingText';
import { formatZoneName } from '../../domain/timeZones';
import { useHasClash } from '../../hooks/useHearings';
import useLayoutMode from '../../hooks/useLayoutMode';
import { SPACING } from '../../styles/tokens';
import { formatTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import Banner from '../Banner';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import Columns from '../Columns';
import DateTimeField from '../forms/DateTimeField';
import FormField from '../forms/FormField';
import IconLine from '../IconLine';
import LinkButton from '../LinkButton';
import SplitRow from '../SplitRow';
import TimeZoneSheet from './TimeZoneSheet';

const COMMON_TIMES = ['09:00', '09:30', '10:00', '14:00'];

const ZoneLine = ({ start, timeZone }) => {
  const { now } = useTime();
  return (
    <IconLine icon="earth">
      {joinDetails(start && formatDayDistance(start, now), formatZoneName(timeZone))}
    </IconLine>
  );
};

/** The date, time and zone of the `hearing` values of `form`. `hearingId` is the one being edited. */
const HearingTimeFields = ({ form, hearingId }) => {
  const [date, time, timeZone] = useWatch({
    control: form.control,
    name: ['hearing.date', 'hearing.time', 'hearing.timeZone'],
  });
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const { isCompact } = useLayoutMode();
  const start = resolveStart({ date, time, timeZone }, useDeviceTimeZone());
  const hasClash = useHasClash(start?.startsAt, hearingId);
  const notes = listMistakeNotes({ date, time, hasClash });

  // Whether the time exists depends on the date and the zone too.
  const revalidateTime = () =>
    form.getFieldState('hearing.time').invalid && form.trigger('hearing.time');

  const setFieldValue = (name, value) => {
    form.setValue(name, value, { shouldDirty: true });
    revalidateTime();
  };

  return (
    <>
      <Columns>
        <FormField
          form={form}
          name="hearing.date"
          component={DateTimeField}
          mode="date"
          label="Date"
          onChange={revalidateTime}
        />
        <FormField
          form={form}
          name="hearing.time"
          component={DateTimeField}
          mode="time"
          label="Time"
        />
      </Columns>
      <ChipGroup role="radiogroup" aria-label="Common times">
        {COMMON_TIMES.map((commonTime) => (
          <Chip
            key={commonTime}
            role="radio"
            label={formatTime(commonTime)}
            isSelected={commonTime === time}
            onPress={() => setFieldValue('hearing.time', commonTime)}
            style={[styles.timeChip, isCompact && styles.compactTimeChip]}
          />
        ))}
      </ChipGroup>
      <SplitRow style={styles.zoneRow}>
        <ZoneLine start={start} timeZone={timeZone} />
        <LinkButton
          label="Change"
          aria-label="Change time zone"
          onPress={() => setIsZoneSheetOpen(true)}
        />
      </SplitRow>
      {notes.length > 0 && (
        <Banner icon="alert-outline" title="Check your court papers" message={notes.join(' ')} />
      )}
      {isZoneSheetOpen && (
        <TimeZoneSheet
          value={timeZone}
          onChange={(value) => setFieldValue('hearing.timeZone', value)}
          onClose={() => setIsZoneSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  timeChip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  compactTimeChip: { flexBasis: '40%' },
  zoneRow: { marginVertical: -SPACING.sm, paddingHorizontal: 2 },
});

export default HearingTimeFields;
