import { hide, preventAutoHideAsync } from 'expo-splash-screen';

const createSplashScreen = () => {
  preventAutoHideAsync();
  return { hideSplash: hide };
};

export default createSplashScreen;
