import { listDays } from '../days';
import { groupTasksByDay } from './schedule';
import {
  calculateWorkload,
  getCombinedStatus,
  listAssignments,
} from './workload';

const ANA = { id: 'ana', active: true };
const TOM = { id: 'tom', active: true };
const DAYS = listDays('2027-03-01', 'week');

const buildTask = attributes => ({
  assigneeIds: [ANA.id],
  status: 'planned',
  start: '2027-03-02T09:00',
  end: '2027-03-02T10:00',
  ...attributes,
});

const listWeekAssignments = (users, tasks) =>
  listAssignments(users, groupTasksByDay(tasks, DAYS));

test('lists a shared task for each of its assignees', () => {
  const task = buildTask({ assigneeIds: [ANA.id, TOM.id] });

  expect(listWeekAssignments([ANA, TOM], [task])).toEqual([
    { user: ANA, tasks: [task] },
    { user: TOM, tasks: [task] },
  ]);
});

test('lists a task over midnight once', () => {
  const task = buildTask({ end: '2027-03-03T02:00' });

  expect(listWeekAssignments([ANA], [task])[0].tasks).toEqual([task]);
});

test('leaves out a cancelled task', () => {
  const task = buildTask({ status: 'cancelled' });

  expect(listWeekAssignments([ANA], [task])[0].tasks).toEqual([]);
});

test('lists a deactivated user only while they have tasks', () => {
  const users = [ANA, TOM].map(user => ({ ...user, active: false }));

  expect(listWeekAssignments(users, [buildTask()])).toMatchObject([
    { user: { id: ANA.id } },
  ]);
});

test('counts only the minutes within the week', () => {
  const task = buildTask({
    start: '2027-03-07T22:30',
    end: '2027-03-08T06:00',
  });

  expect(calculateWorkload([task], DAYS).minuteCount).toBe(90);
});

test.each([
  [['done', 'done'], '11:00', 'done'],
  [['done', 'planned'], '08:00', 'planned'],
  [['done', 'inProgress'], '11:00', 'overdue'],
])('combines %j at %s as %s', (statuses, time, expectedStatus) => {
  const tasks = statuses.map(status => buildTask({ status }));

  expect(getCombinedStatus(tasks, Date.parse(`2027-03-02T${time}`))).toBe(
    expectedStatus,
  );
});
