import AutosaveField from '../components/forms/AutosaveField';
import EditorPane from '../components/forms/EditorPane';
import IconLine from '../components/IconLine';
import MatterScreen from '../components/matters/MatterScreen';
import { useAutosaver, useSaveBeforeLeaving } from '../hooks/useAutosaver';
import { useCaseFile, useCaseFileMutations } from '../hooks/useCaseFile';

const NotesEditor = ({ matterId, caseFile }) => {
  const { saveNotes } = useCaseFileMutations(matterId);
  const notesAutosaver = useAutosaver(caseFile.notes, (notes) => saveNotes({ notes }));
  const nextStepsAutosaver = useAutosaver(caseFile.nextSteps, (nextSteps) =>
    saveNotes({ nextSteps }),
  );
  useSaveBeforeLeaving([notesAutosaver, nextStepsAutosaver]);

  return (
    <EditorPane>
      <AutosaveField
        autosaver={notesAutosaver}
        label="Notes"
        placeholder="Anything you want to remember"
      />
      <AutosaveField
        autosaver={nextStepsAutosaver}
        label="Next steps"
        placeholder="What needs to happen next"
      />
      <IconLine icon="check-circle-outline" isCentered>
        Saves as you type
      </IconLine>
    </EditorPane>
  );
};

const NotesScreen = ({ route }) => (
  <MatterScreen formTitle="Notes and next steps" detailQuery={useCaseFile(route.params.matterId)}>
    {(matter, caseFile) => <NotesEditor matterId={matter.id} caseFile={caseFile} />}
  </MatterScreen>
);

export default NotesScreen;
