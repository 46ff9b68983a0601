import { View } from 'react-native';

/** Content that assistive technology cannot read or focus while it `isCovered` by another layer. */
const Layer = ({ isCovered, style, children }) => (
  <View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={style}>
    {children}
  </View>
);

export default Layer;
