import IconLine from './IconLine';

const HeroLine = (iconLineProps) => (
  <IconLine variant="body" color="onHero" iconColor="accent" {...iconLineProps} />
);

export default HeroLine;
