import { useState } from 'react';
import { chargeSchema } from '../../domain/schemas';
import { useCaseFileMutations } from '../../hooks/useCaseFile';
import useValidatedForm from '../../hooks/useValidatedForm';
import AppText from '../AppText';
import FormField from '../forms/FormField';
import FormSheet from '../forms/FormSheet';
import MenuButton from '../MenuButton';
import OrderedItemMenu from '../OrderedItemMenu';
import Row from '../Row';
import RowGroup from '../RowGroup';
import CaseFileSection from './CaseFileSection';

const EMPTY_CHARGE = { description: '', code: '' };

const ChargeSheet = ({ charge, onSave, onClose }) => {
  const form = useValidatedForm(chargeSchema, charge);
  return (
    <FormSheet
      form={form}
      title={charge.id ? 'Edit charge' : 'Add charge'}
      onSave={(values) => onSave({ ...values, id: charge.id })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="description"
        label="Charge"
        hint="Copy it from your court papers."
        autoFocus
        nextField="code"
      />
      <FormField
        form={form}
        name="code"
        label="Section or offence code"
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
};

const ChargesSection = ({ matterId, charges }) => {
  const { saveCharge, reorderCharges, deleteCharge } = useCaseFileMutations(matterId);
  const [menuCharge, setMenuCharge] = useState(null);
  const [editedCharge, setEditedCharge] = useState(null);

  return (
    <>
      <CaseFileSection
        title="Charges"
        subject="charge"
        actionLabel="Add"
        isEmpty={charges.length === 0}
        emptyMessage="No charges added"
        onAction={() => setEditedCharge(EMPTY_CHARGE)}
      >
        <RowGroup>
          {charges.map((charge, index) => (
            <Row
              key={charge.id}
              title={charge.description}
              subtitle={charge.code}
              leading={
                <AppText variant="cardTitle" color="secondary">
                  {index + 1}
                </AppText>
              }
              accessory={
                <MenuButton itemName={charge.description} onPress={() => setMenuCharge(charge)} />
              }
            />
          ))}
        </RowGroup>
      </CaseFileSection>
      {menuCharge && (
        <OrderedItemMenu
          itemId={menuCharge.id}
          itemName={menuCharge.description}
          items={charges}
          onEdit={() => setEditedCharge(menuCharge)}
          onReorder={reorderCharges}
          onDelete={() => deleteCharge(menuCharge.id)}
          onClose={() => setMenuCharge(null)}
        />
      )}
      {editedCharge && (
        <ChargeSheet
          charge={editedCharge}
          onSave={saveCharge}
          onClose={() => setEditedCharge(null)}
        />
      )}
    </>
  );
};

export default ChargesSection;
