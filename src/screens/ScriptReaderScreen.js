import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ControlBar from '../components/ControlBar';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import ListContent from '../components/ListContent';
import MessageContent from '../components/MessageContent';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import { MAX_SCRIPT_FONT_SIZE, MIN_SCRIPT_FONT_SIZE } from '../constants/limits';
import { ROUTES } from '../constants/routes';
import { useAdapters } from '../contexts/DependenciesContext';
import { useScriptBody } from '../hooks/usePreparation';
import { useSetting, useUpdateSettings } from '../hooks/useSettings';
import { SPACING } from '../styles/tokens';

const FONT_SIZE_STEP = 4;
const LINE_HEIGHT_RATIO = 1.4;

const ScriptReader = ({ body }) => {
  const { keepAwake } = useAdapters();
  const fontSize = useSetting('scriptFontSize');
  const updateSettings = useUpdateSettings();
  // One native text view cannot draw a very long script, so each line is a list item.
  const lines = useMemo(() => body.trim().split(/\r?\n/), [body]);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const [smallerSize, largerSize] = [fontSize - FONT_SIZE_STEP, fontSize + FONT_SIZE_STEP];

  useEffect(() => keepAwake.acquireWakeLock(), [keepAwake]);

  return (
    <>
      <ListContent
        data={lines}
        renderItem={({ item }) => (
          <AppText
            variant="screenTitle"
            style={[styles.line, { fontSize, lineHeight, minHeight: lineHeight }]}
          >
            {item}
          </AppText>
        )}
      />
      <ControlBar>
        <IconButton
          icon="format-font-size-decrease"
          label="Smaller text"
          tone="secondary"
          disabled={smallerSize < MIN_SCRIPT_FONT_SIZE}
          onPress={() => updateSettings({ scriptFontSize: smallerSize })}
        />
        <AppText variant="detail" color="onSurfaceVariant">
          Text size
        </AppText>
        <IconButton
          icon="format-font-size-increase"
          label="Larger text"
          tone="secondary"
          disabled={largerSize > MAX_SCRIPT_FONT_SIZE}
          onPress={() => updateSettings({ scriptFontSize: largerSize })}
        />
      </ControlBar>
    </>
  );
};

const ScriptReaderScreen = ({ navigation, route }) => {
  const { matterId } = route.params;
  const emptyState = (
    <MessageContent
      icon="script-text-outline"
      title="No script yet"
      message="Write down what you want to say, then read it here in large text."
    >
      <Button
        label="Write my script"
        onPress={() => navigation.replace(ROUTES.PREPARATION, { matterId, tab: 'script' })}
      />
    </MessageContent>
  );

  return (
    <Screen header={<Header caption="Court script" backButton="close" />}>
      <QueryBoundary query={useScriptBody(matterId)}>
        {(body) => (body ? <ScriptReader body={body} /> : emptyState)}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.sm },
});

export default ScriptReaderScreen;
