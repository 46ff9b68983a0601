import Header from '../components/Header';
import MatterForm from '../components/matters/MatterForm';
import Screen from '../components/Screen';
import { ROUTES } from '../constants/routes';
import { useConfirmPastHearing } from '../hooks/useHearings';
import { useMatterMutations } from '../hooks/useMatters';

const AddMatterScreen = ({ navigation }) => {
  const { createMatter } = useMatterMutations();
  const confirmPastHearing = useConfirmPastHearing();

  const handleSave = async (input) =>
    (await confirmPastHearing(input.hearing)) && createMatter(input);

  return (
    <Screen header={<Header title="Add matter" backButton="close" />}>
      <MatterForm
        onSave={handleSave}
        onSaved={(matterId) => navigation.replace(ROUTES.MATTER_DETAIL, { matterId })}
      />
    </Screen>
  );
};

export default AddMatterScreen;
