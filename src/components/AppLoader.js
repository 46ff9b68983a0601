import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { ServicesProvider, useAdapters } from '../contexts/DependenciesContext';
import { createQueryClient } from '../hooks/useStoredData';
import createServices from '../services/createServices';
import { HEADING_FONT_FAMILY } from '../styles/tokens';
import ErrorState from './ErrorState';
import Screen from './Screen';

const FONTS = { [HEADING_FONT_FAMILY]: SourceSerif4_600SemiBold, ...MaterialCommunityIcons.font };

const describeOpenError = (error) =>
  error.code === 'databaseTooNew'
    ? 'It was saved by a newer version of Duly. Update the app to open it. Nothing has been deleted.'
    : 'Nothing has been deleted. Free up some space or restart your phone, then try again. Check your court papers for your next date.';

/** Opens the stored data and loads the fonts behind the splash screen. */
const AppLoader = ({ children }) => {
  const adapters = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [queryClient] = useState(createQueryClient);
  const [{ services, error }, setResult] = useState({});
  const isReady = Boolean((areFontsLoaded || fontError) && (services || error));

  const openData = useCallback(() => {
    createServices(adapters).then(
      (createdServices) => setResult({ services: createdServices }),
      (openError) => setResult({ error: openError }),
    );
  }, [adapters]);

  useEffect(openData, [openData]);

  useEffect(() => {
    if (isReady) adapters.splashScreen.hideSplash();
  }, [adapters, isReady]);

  if (!isReady) return null;
  if (error) {
    return (
      <Screen>
        <ErrorState
          title="Couldn't open your data"
          message={describeOpenError(error)}
          onRetry={openData}
        />
      </Screen>
    );
  }
  return (
    <ServicesProvider value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesProvider>
  );
};

export default AppLoader;
