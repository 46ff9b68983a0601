import { useState } from 'react';
import ActionSheet from './ActionSheet';
import Banner from './Banner';

/**
 * Shows one of `notices`, each `{ key, icon, title, subtitle, onPress }`, as a banner. Several
 * collapse into one banner, titled `groupTitle`, that lists them in a sheet.
 */
const CollapsedBanners = ({ notices, groupTitle, tone }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (notices.length === 0) return null;

  const [{ icon, title, subtitle, onPress }] = notices;
  if (notices.length === 1) {
    return <Banner tone={tone} icon={icon} title={title} message={subtitle} onPress={onPress} />;
  }
  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        title={groupTitle}
        message={`${notices.length} matters`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title={groupTitle} actions={notices} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

export default CollapsedBanners;
