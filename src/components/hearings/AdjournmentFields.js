import { isChargeBased } from '../../domain/caseFile';
import { useMatterSummary } from '../../hooks/useMatters';
import CheckboxRow from '../CheckboxRow';
import FormField from '../forms/FormField';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';
import CourthouseField from './CourthouseField';
import HearingDateTime from './HearingDateTime';
import HearingTimeFields from './HearingTimeFields';

const AdjournmentFields = ({ form, matter, laterHearing, isNextDateSaved }) => {
  const summary = useMatterSummary(matter.id).data;
  const hasDoneBringItems = summary?.doneBringCount > 0;
  const isBailRelevant = summary?.bailStatus
    ? summary.bailStatus !== 'notApplicable'
    : isChargeBased(matter.matterType);

  return (
    <>
      <SectionHeader title="Next court date" />
      {laterHearing && (
        <RowGroup>
          <FormField
            form={form}
            name="isNextDateSaved"
            component={CheckboxRow}
            label="It's the date I already saved"
            description={<HearingDateTime hearing={laterHearing} />}
          />
        </RowGroup>
      )}
      {!isNextDateSaved && (
        <>
          <HearingTimeFields form={form} />
          <CourthouseField form={form} isCarriedOver />
        </>
      )}
      {(hasDoneBringItems || isBailRelevant) && (
        <RowGroup>
          {hasDoneBringItems && (
            <FormField
              form={form}
              name="shouldResetBringList"
              component={CheckboxRow}
              label="Untick my list of things to bring"
              description="So it is ready for next time"
            />
          )}
          {isBailRelevant && (
            <FormField
              form={form}
              name="hasBailChanged"
              component={CheckboxRow}
              label="Did your bail change?"
              description="Tick this to update it next"
            />
          )}
        </RowGroup>
      )}
    </>
  );
};

export default AdjournmentFields;
