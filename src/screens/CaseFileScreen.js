import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../components/Card';
import BailSummary from '../components/caseFile/BailSummary';
import CaseFileSection from '../components/caseFile/CaseFileSection';
import ChargesSection from '../components/caseFile/ChargesSection';
import ContactSummary from '../components/caseFile/ContactSummary';
import LabelledText from '../components/caseFile/LabelledText';
import MatterScreen from '../components/matters/MatterScreen';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import { CONTACT_ROLE_LABELS } from '../constants/labels';
import { ROUTES } from '../constants/routes';
import { orderCaseFileSections } from '../domain/caseFile';
import { useCaseFile } from '../hooks/useCaseFile';
import { SPACING } from '../styles/tokens';

const NOTE_PREVIEW_LINE_COUNT = 8;

const CaseFile = ({ matter, caseFile, navigation }) => {
  const { charges, bail, notes, nextSteps } = caseFile;
  const openRoute = (route, params) =>
    navigation.navigate(route, { matterId: matter.id, ...params });

  const renderContact = (role) => (
    <CaseFileSection
      title={CONTACT_ROLE_LABELS[role]}
      subject={role}
      isEmpty={!caseFile[role]}
      emptyMessage={`No ${role} added`}
      onAction={() => openRoute(ROUTES.CONTACT_FORM, { role })}
    >
      <ContactSummary contact={caseFile[role]} />
    </CaseFileSection>
  );

  const sections = {
    charges: <ChargesSection matterId={matter.id} charges={charges} />,
    bail: (
      <CaseFileSection
        title="Bail"
        subject="bail"
        isEmpty={!bail}
        emptyMessage="No bail details added"
        onAction={() => openRoute(ROUTES.BAIL_FORM)}
      >
        <BailSummary bail={bail} isArchived={matter.archived} />
      </CaseFileSection>
    ),
    lawyer: renderContact('lawyer'),
    prosecutor: renderContact('prosecutor'),
    notes: (
      <CaseFileSection
        title="Notes and next steps"
        subject="notes"
        isEmpty={!notes && !nextSteps}
        emptyMessage="No notes yet"
        onAction={() => openRoute(ROUTES.NOTES)}
      >
        <Card onPress={() => openRoute(ROUTES.NOTES)} style={styles.notes}>
          <LabelledText label="Notes" text={notes} numberOfLines={NOTE_PREVIEW_LINE_COUNT} />
          <LabelledText
            label="Next steps"
            text={nextSteps}
            numberOfLines={NOTE_PREVIEW_LINE_COUNT}
          />
        </Card>
      </CaseFileSection>
    ),
  };

  return (
    <ScrollContent>
      <ScreenTitle title="File" />
      {orderCaseFileSections(matter.matterType, caseFile).map((name) => (
        <Fragment key={name}>{sections[name]}</Fragment>
      ))}
    </ScrollContent>
  );
};

const CaseFileScreen = ({ navigation, route }) => (
  <MatterScreen detailQuery={useCaseFile(route.params.matterId)}>
    {(matter, caseFile) => <CaseFile matter={matter} caseFile={caseFile} navigation={navigation} />}
  </MatterScreen>
);

const styles = StyleSheet.create({
  notes: { gap: SPACING.md },
});

export default CaseFileScreen;
