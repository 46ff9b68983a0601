import { useSettings, useUpdateReminderSettings } from '../../hooks/useSettings';
import Banner from '../Banner';

/** Offers the after-court notification until the user answers. */
const OutcomePromptOffer = () => {
  const settings = useSettings();
  const updateReminderSettings = useUpdateReminderSettings();
  if (settings.outcomePromptOfferAnswered || settings.outcomePromptEnabled) return null;

  const saveAnswer = (outcomePromptEnabled) =>
    updateReminderSettings({ outcomePromptEnabled, outcomePromptOfferAnswered: true });

  return (
    <Banner
      tone="neutral"
      icon="bell-plus-outline"
      title="Get a reminder after court?"
      message="Duly can ask what happened at 5 pm, so a new date isn't forgotten."
      actions={[
        { label: 'Remind me', onPress: () => saveAnswer(true) },
        { label: 'No thanks', onPress: () => saveAnswer(false) },
      ]}
    />
  );
};

export default OutcomePromptOffer;
