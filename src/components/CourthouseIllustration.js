import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path } from 'react-native-svg';
import useLayoutMode from '../hooks/useLayoutMode';

const CourthouseIllustration = () => {
  const { colors } = useTheme();
  const scale = useLayoutMode().isCompact ? 0.6 : 1;
  return (
    <View aria-hidden>
      <Svg
        width={240 * scale}
        height={180 * scale}
        viewBox="0 0 240 180"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={120} cy={90} r={86} fill={colors.surfaceVariant} />
        <Circle cx={172} cy={46} r={17} fill={colors.accent} />
        <G stroke={colors.primary} strokeWidth={3} fill={colors.surface}>
          <Path d="M58 72l62-34 62 34z" />
          <Path d="M64 72h112v10H64zM72 82h12v52H72zM100 82h12v52h-12zM128 82h12v52h-12zM156 82h12v52h-12zM62 134h116v10H62zM52 144h136v10H52z" />
          <Path d="M24 154h192" />
        </G>
        <Circle cx={120} cy={59} r={5} fill={colors.accentBorder} />
      </Svg>
    </View>
  );
};

export default CourthouseIllustration;
