import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import MessageContent from './MessageContent';

const MissingRecordState = () => {
  const navigation = useNavigation();
  return (
    <MessageContent
      icon="file-question-outline"
      title="This is no longer here"
      message="It may have been deleted."
    >
      <Button label="Go to Matters" onPress={navigation.popToTop} />
    </MessageContent>
  );
};

export default MissingRecordState;
