import { createMessageRows } from './messages';

function createRows(...localTimes) {
  const messages = localTimes.map(time => ({ isMine: true, sentAt: new Date(time).toISOString() }));
  return createMessageRows(messages.reverse()).reverse();
}

it('labels the first message of each local day', () => {
  jest.setSystemTime(new Date('2027-01-10T12:00'));

  const rows = createRows('2027-01-09T23:58', '2027-01-09T23:59', '2027-01-10T00:01');

  expect(rows.map(row => row.dayLabel)).toEqual(['Yesterday', null, 'Today']);
});

it('shows the time before a pause and on the newest message', () => {
  const rows = createRows('2027-01-10T09:00', '2027-01-10T09:01', '2027-01-10T11:00');

  expect(rows.map(row => row.timeLabel !== null)).toEqual([false, true, true]);
});
