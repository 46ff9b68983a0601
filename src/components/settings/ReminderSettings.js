import { useNavigation } from '@react-navigation/native';
import { REMINDER_OFFSET_LABELS } from '../../constants/labels';
import { ROUTES } from '../../constants/routes';
import useLayoutMode from '../../hooks/useLayoutMode';
import { useReminderProblem } from '../../hooks/useReminders';
import { useSettings, useUpdateReminderSettings } from '../../hooks/useSettings';
import Icon from '../Icon';
import Pill from '../Pill';
import Row from '../Row';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';
import SwitchRow from '../SwitchRow';

const ReminderCheckRow = () => {
  const navigation = useNavigation();
  const { hasLargeText } = useLayoutMode();
  const statusPill = useReminderProblem() ? (
    <Pill label="Needs a fix" tone="warning" />
  ) : (
    <Pill label="Ready" tone="success" />
  );

  return (
    <Row
      title="Check my reminders"
      onPress={() => navigation.navigate(ROUTES.REMINDER_CHECK)}
      trailing={
        <>
          {!hasLargeText && statusPill}
          <Icon name="chevron-right" size={22} color="outline" />
        </>
      }
    >
      {hasLargeText && statusPill}
    </Row>
  );
};

const ReminderSettings = () => {
  const { offsetsEnabled, outcomePromptEnabled } = useSettings();
  const updateReminderSettings = useUpdateReminderSettings();

  return (
    <>
      <SectionHeader title="Remind me before court" />
      <RowGroup>
        {Object.entries(REMINDER_OFFSET_LABELS).map(([offsetKey, label]) => (
          <SwitchRow
            key={offsetKey}
            label={`${label} before`}
            value={offsetsEnabled[offsetKey]}
            onChange={(isEnabled) =>
              updateReminderSettings({ offsetsEnabled: { [offsetKey]: isEnabled } })
            }
          />
        ))}
        <ReminderCheckRow />
      </RowGroup>
      <SectionHeader title="After court" />
      <RowGroup>
        <SwitchRow
          label="Ask me what happened"
          description="At 5 pm on the day of court"
          value={outcomePromptEnabled}
          onChange={(isEnabled) =>
            updateReminderSettings({
              outcomePromptEnabled: isEnabled,
              outcomePromptOfferAnswered: true,
            })
          }
        />
      </RowGroup>
    </>
  );
};

export default ReminderSettings;
