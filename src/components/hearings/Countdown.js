import { useTime } from '../../contexts/TimeContext';
import { formatCountdown, formatSpokenCountdown } from '../../domain/countdown';
import AppText from '../AppText';
import Pill from '../Pill';

/** The live countdown: a pill of `pillTone`, or without one the large hero text. */
const Countdown = ({ hearing, pillTone }) => {
  const { now } = useTime();
  const label = formatCountdown(hearing, now);
  const spokenLabel = formatSpokenCountdown(hearing, now);

  if (pillTone) return <Pill label={label} spokenLabel={spokenLabel} tone={pillTone} />;
  return (
    <AppText variant="countdown" color="accent" aria-label={spokenLabel}>
      {label}
    </AppText>
  );
};

export default Countdown;
