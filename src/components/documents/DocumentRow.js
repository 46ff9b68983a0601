import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_CATEGORY_LABELS } from '../../constants/labels';
import { ROUTES } from '../../constants/routes';
import { isPdf } from '../../domain/documents';
import useFormatInstant from '../../hooks/useFormatInstant';
import { formatFileSize, joinDetails } from '../../utils/textFormat';
import AppText from '../AppText';
import IconLine from '../IconLine';
import Row from '../Row';
import DocumentMenu from './DocumentMenu';

const DocumentRow = ({ document }) => {
  const navigation = useNavigation();
  const formatInstant = useFormatInstant();

  return (
    <Row
      icon={isPdf(document) ? 'file-pdf-box' : 'image-outline'}
      title={document.name}
      subtitle={joinDetails(
        DOCUMENT_CATEGORY_LABELS[document.category],
        formatFileSize(document.sizeBytes),
      )}
      accessory={<DocumentMenu document={document} />}
      onPress={() => navigation.navigate(ROUTES.DOCUMENT_VIEWER, { documentId: document.id })}
    >
      <AppText variant="detail" color="onSurfaceVariant">
        {`Added ${formatInstant(document.createdAt)}`}
      </AppText>
      {document.isFileMissing && (
        <IconLine icon="alert-circle-outline" variant="detailStrong" color="error">
          File is missing
        </IconLine>
      )}
    </Row>
  );
};

export default DocumentRow;
