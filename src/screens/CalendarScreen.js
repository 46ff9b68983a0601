import { useMemo, useState } from 'react';
import AgendaRow from '../components/calendar/AgendaRow';
import MonthGrid from '../components/calendar/MonthGrid';
import MonthHeader from '../components/calendar/MonthHeader';
import Header from '../components/Header';
import QueryBoundary from '../components/QueryBoundary';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import RowList from '../components/RowList';
import Screen from '../components/Screen';
import SectionHeader from '../components/SectionHeader';
import { useToday } from '../contexts/TimeContext';
import { getMonthPart, groupMonthEvents, listAgendaEvents } from '../domain/agenda';
import useMonthRecords from '../hooks/useMonthRecords';
import { formatDate } from '../utils/dateFormat';

const NO_RECORDS = { hearings: [], todos: [], bailSchedules: [] };

const buildMarkings = (eventsByDate, today, selectedDate) =>
  Object.fromEntries(
    [...eventsByDate].map(([date, events]) => [
      date,
      {
        isToday: date === today,
        isSelected: date === selectedDate,
        hasHearing: events.some((event) => event.type === 'hearing'),
        hasOtherEvent: events.some((event) => event.type !== 'hearing'),
      },
    ]),
  );

const CalendarScreen = () => {
  const today = useToday();
  const [isoMonth, setIsoMonth] = useState(getMonthPart(today));
  const [selectedDate, setSelectedDate] = useState(null);
  const query = useMonthRecords(isoMonth);
  const eventsByDate = useMemo(
    () => groupMonthEvents(query.data ?? NO_RECORDS, isoMonth, today),
    [query.data, isoMonth, today],
  );
  const isPastMonth = isoMonth < getMonthPart(today);

  const handleMonthChange = (newIsoMonth) => {
    setIsoMonth(newIsoMonth);
    setSelectedDate(null);
  };

  return (
    <Screen header={<Header caption="Matters" />}>
      <RowList
        data={
          selectedDate
            ? eventsByDate.get(selectedDate)
            : listAgendaEvents(eventsByDate, isPastMonth ? isoMonth : today)
        }
        renderRow={(event) => <AgendaRow event={event} />}
        header={
          <>
            <MonthHeader isoMonth={isoMonth} onChange={handleMonthChange} />
            <MonthGrid
              isoMonth={isoMonth}
              markings={buildMarkings(eventsByDate, today, selectedDate)}
              onSelectDate={setSelectedDate}
            />
            {selectedDate ? (
              <SectionHeader
                title={formatDate(selectedDate, today)}
                action={{ label: 'Show month', onPress: () => setSelectedDate(null) }}
              />
            ) : (
              <SectionHeader title={isPastMonth ? 'That month' : 'Coming up'} />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <RowGroup>
                <Row
                  icon="calendar-blank-outline"
                  title={selectedDate ? 'Nothing saved for this day' : 'Nothing more this month'}
                  subtitle="Use the arrows to check other months."
                />
              </RowGroup>
            )}
          </QueryBoundary>
        }
      />
    </Screen>
  );
};

export default CalendarScreen;
