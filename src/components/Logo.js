import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

const Logo = ({ size }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="10 10 76 76"
        fill="none"
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M18 14h28a34 34 0 0 1 0 68H18z" stroke={colors.accent} />
        <Path d="M33 49l10 10 18-21" stroke={colors.onHero} />
      </Svg>
    </View>
  );
};

export default Logo;
