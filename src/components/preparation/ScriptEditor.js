import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../../constants/routes';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import Button from '../Button';
import AutosaveField from '../forms/AutosaveField';
import EditorPane from '../forms/EditorPane';
import ProgressHeading from './ProgressHeading';

/** While the keyboard is open, `header` gives its space to the editor. */
const ScriptEditor = ({ matterId, autosaver, header }) => {
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasText = useSyncExternalStore(autosaver.state.addListener, () =>
    /\S/.test(autosaver.state.getValue().text),
  );

  const handleRead = async () => {
    await autosaver.flushText();
    // The reader shows the stored script, which is out of date if the save failed.
    if (!autosaver.hasUnsavedText()) navigation.navigate(ROUTES.SCRIPT_READER, { matterId });
  };

  return (
    <EditorPane>
      {!isKeyboardVisible && (
        <>
          {header}
          <ProgressHeading
            title="Court script"
            progress={{ doneCount: hasText ? 1 : 0, totalCount: 1 }}
          />
        </>
      )}
      <AutosaveField
        autosaver={autosaver}
        label="Court script"
        isLabelHidden
        placeholder="Write what you want to say, in your own words. It saves as you type."
      />
      {isKeyboardVisible && <Button label="Done" variant="secondary" onPress={Keyboard.dismiss} />}
      {!isKeyboardVisible && hasText && (
        <Button label="Read in large text" icon="format-size" onPress={handleRead} />
      )}
    </EditorPane>
  );
};

export default ScriptEditor;
