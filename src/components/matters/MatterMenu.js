import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes';
import useArchiveActions from '../../hooks/useArchiveActions';
import useConfirmDelete from '../../hooks/useConfirmDelete';
import { useMatterMutations } from '../../hooks/useMatters';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

const MatterMenu = ({ matter }) => {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { archiveMatter, unarchiveMatter } = useArchiveActions();
  const { deleteMatter } = useMatterMutations();
  const confirmDelete = useConfirmDelete();

  const handleDelete = () =>
    confirmDelete({
      name: `“${matter.title}”`,
      message:
        "Its hearings, reminders, notes and documents will be deleted too. You can't undo this.",
      onDelete: async () => {
        await deleteMatter(matter.id);
        navigation.goBack();
      },
    });

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Matter options"
        color="onHero"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={matter.title}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              title: 'Edit',
              icon: 'pencil-outline',
              onPress: () => navigation.navigate(ROUTES.EDIT_MATTER, { matterId: matter.id }),
            },
            matter.archived
              ? {
                  title: 'Unarchive',
                  icon: 'archive-arrow-up-outline',
                  onPress: () => unarchiveMatter(matter.id),
                }
              : { title: 'Archive', icon: 'archive-outline', onPress: () => archiveMatter(matter) },
            { title: 'Delete', icon: 'trash-can-outline', tone: 'error', onPress: handleDelete },
          ]}
        />
      )}
    </>
  );
};

export default MatterMenu;
