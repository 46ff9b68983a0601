import { MATTER_TYPE_SHORT_LABELS } from '../../constants/labels';
import useFormatInstant from '../../hooks/useFormatInstant';
import { joinDetails } from '../../utils/textFormat';
import Button from '../Button';
import Footer from '../Footer';
import LabelledProgress from '../LabelledProgress';
import Row from '../Row';
import RowGroup from '../RowGroup';
import RowList from '../RowList';
import ScreenIntro from '../ScreenIntro';
import ScreenTitle from '../ScreenTitle';
import SectionHeader from '../SectionHeader';
import MissingDocumentsBanner from './MissingDocumentsBanner';
import { describeCounts } from './restoreText';

const RestorePreview = ({ preview, isBusy, progress, onRestore }) => {
  const formatInstant = useFormatInstant();
  const { exportedAt, matters, counts, missingDocumentNames } = preview;

  return (
    <>
      <RowList
        data={matters}
        renderRow={(matter) => (
          <Row
            title={matter.title}
            titleVariant="bodyStrong"
            subtitle={joinDetails(
              MATTER_TYPE_SHORT_LABELS[matter.matterType],
              matter.archived && 'Archived',
            )}
          />
        )}
        header={
          <>
            <ScreenTitle title="In this file" />
            <ScreenIntro>
              Duly adds what this phone is missing. Nothing is replaced or deleted.
            </ScreenIntro>
            <RowGroup>
              <Row
                icon="folder-zip-outline"
                title={exportedAt ? `Made ${formatInstant(exportedAt)}` : 'Duly backup'}
                subtitle={describeCounts(counts)}
              />
            </RowGroup>
            <MissingDocumentsBanner names={missingDocumentNames} />
            {matters.length > 0 && <SectionHeader title="Matters" />}
          </>
        }
      />
      <Footer>
        {isBusy && <LabelledProgress label="Restoring" fraction={progress} />}
        <Button label="Restore" isBusy={isBusy} onPress={onRestore} />
      </Footer>
    </>
  );
};

export default RestorePreview;
