import { Fragment } from 'react';
import CallRow from '../components/guidance/CallRow';
import Header from '../components/Header';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenIntro from '../components/ScreenIntro';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import SectionHeader from '../components/SectionHeader';
import { HELP_LINE_GROUPS } from '../constants/guidance/helpLines';

const HelpLinesScreen = () => (
  <Screen header={<Header caption="Guidance" />}>
    <ScrollContent>
      <ScreenTitle title="Help lines" />
      <ScreenIntro>Tap a number to call. It will show in your call history.</ScreenIntro>
      {HELP_LINE_GROUPS.map(({ title, lines }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {lines.map((line) => (
              <CallRow key={line.name} {...line} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollContent>
  </Screen>
);

export default HelpLinesScreen;
