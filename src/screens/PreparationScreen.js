import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import MatterScreen from '../components/matters/MatterScreen';
import PreparationTabs from '../components/preparation/PreparationTabs';
import PrepList from '../components/preparation/PrepList';
import ScriptEditor from '../components/preparation/ScriptEditor';
import QueryBoundary from '../components/QueryBoundary';
import ScreenTitle from '../components/ScreenTitle';
import { useAutosaver, useSaveBeforeLeaving } from '../hooks/useAutosaver';
import { usePreparationMutations, usePrepItems, useScriptBody } from '../hooks/usePreparation';
import ObservableValue from '../utils/ObservableValue';

// Unsaved text is held here, above the tabs, so that changing tab cannot lose it.
const Preparation = ({ matter, scriptBody, initialTab }) => {
  const [tab, setTab] = useState(initialTab);
  const prepItemsQuery = usePrepItems(matter.id);
  const { saveScript } = usePreparationMutations(matter.id);
  const scriptAutosaver = useAutosaver(scriptBody, saveScript);
  const [itemDraft] = useState(() => new ObservableValue(''));
  useSaveBeforeLeaving([scriptAutosaver], () => itemDraft.getValue().trim() !== '');

  const header = (
    <>
      <ScreenTitle title="Preparation" />
      <PreparationTabs selectedTab={tab} onSelect={setTab} />
    </>
  );

  if (tab === 'script') {
    return <ScriptEditor matterId={matter.id} autosaver={scriptAutosaver} header={header} />;
  }
  return (
    <QueryBoundary query={prepItemsQuery}>
      {(prepItems) => (
        <PrepList
          matter={matter}
          kind={tab}
          prepItems={prepItems}
          itemDraft={itemDraft}
          header={header}
        />
      )}
    </QueryBoundary>
  );
};

const PreparationScreen = ({ route }) => {
  const { matterId, tab = 'bring' } = route.params;
  // A focused editor owns the text, so its own saves need not re-render the screen.
  const scriptQuery = useScriptBody(matterId, {
    notifyOnChangeProps: useIsFocused() ? ['status'] : ['status', 'data'],
  });

  return (
    <MatterScreen detailQuery={scriptQuery}>
      {(matter, scriptBody) => (
        <Preparation matter={matter} scriptBody={scriptBody} initialTab={tab} />
      )}
    </MatterScreen>
  );
};

export default PreparationScreen;
