import { useMemo, useState } from 'react';
import Button from '../components/Button';
import CheckboxRow from '../components/CheckboxRow';
import Columns from '../components/Columns';
import ErrorText from '../components/ErrorText';
import Footer from '../components/Footer';
import MatterScreen from '../components/matters/MatterScreen';
import MessageContent from '../components/MessageContent';
import RowGroup from '../components/RowGroup';
import ScreenIntro from '../components/ScreenIntro';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import { listAvailableSections } from '../domain/matterPdf';
import { useMatterPdfActions, useMatterPdfContent } from '../hooks/useMatterPdf';

const SectionChooser = ({ content, navigation }) => {
  const sections = useMemo(() => listAvailableSections(content), [content]);
  const [selection, setSelection] = useState({});
  const selectedKeys = sections
    .filter(({ key, isPrivate }) => selection[key] ?? !isPrivate)
    .map(({ key }) => key);
  const { printPdf, isPrinting, sharePdf, isSharing } = useMatterPdfActions(content, selectedKeys);

  if (sections.length === 0) {
    return (
      <MessageContent
        icon="printer-outline"
        title="Nothing to print yet"
        message="Add a court date, a list or a script first."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </MessageContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <ScreenTitle title="Court pack" />
        <ScreenIntro>Phones must be off in the courtroom. Tick what you want on paper.</ScreenIntro>
        <RowGroup>
          {sections.map(({ key, title, isPrivate }) => (
            <CheckboxRow
              key={key}
              label={title}
              description={isPrivate && 'Private. Others may see your pages.'}
              value={selectedKeys.includes(key)}
              onChange={(isSelected) => setSelection({ ...selection, [key]: isSelected })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <Footer>
        {selectedKeys.length === 0 ? (
          <ErrorText message="Tick at least one part." isCentered />
        ) : (
          <Columns>
            <Button
              label="Share PDF"
              icon="share-variant-outline"
              variant="outlined"
              isBusy={isSharing}
              onPress={sharePdf}
            />
            <Button label="Print" icon="printer-outline" isBusy={isPrinting} onPress={printPdf} />
          </Columns>
        )}
      </Footer>
    </>
  );
};

const MatterPdfScreen = ({ navigation, route }) => (
  <MatterScreen detailQuery={useMatterPdfContent(route.params.matterId)}>
    {(matter, content) => <SectionChooser content={content} navigation={navigation} />}
  </MatterScreen>
);

export default MatterPdfScreen;
