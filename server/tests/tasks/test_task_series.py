"""Clocks in Europe/London go forward on 28 March 2027 and back on 31 October 2027."""

from tests.tasks.planner import build_period


def list_utc_times(tasks, attribute="start"):
    return [task[attribute][11:16] for task in tasks]


def list_days(tasks):
    return [task["start"][:10] for task in tasks]


async def test_series_keeps_its_local_time_when_clocks_go_forward(planner):
    tasks = await planner.create_series()

    assert list_utc_times(tasks) == ["09:00", "09:00", "08:00", "08:00"]


async def test_night_task_keeps_its_local_end_when_clocks_go_back(planner):
    period = {"start": "2027-10-29T22:00+01:00", "end": "2027-10-30T06:00+01:00"}

    tasks = await planner.create_series(period=period, until="2027-10-31")

    assert list_utc_times(tasks) == ["21:00", "21:00", "22:00"]
    assert list_utc_times(tasks, "end") == ["05:00", "06:00", "06:00"]


async def test_occurrence_in_the_skipped_hour_keeps_its_duration(planner):
    period = build_period("2027-03-27", "01:30", "02:15")

    _, task = await planner.create_series(period=period, until="2027-03-28")

    assert (task["start"], task["end"]) == ("2027-03-28T01:30:00Z", "2027-03-28T02:15:00Z")


async def test_series_follows_its_own_time_zone(planner):
    period = build_period("2027-03-13", "14:00", "15:00")

    tasks = await planner.create_series(
        period=period, until="2027-03-14", timeZone="America/New_York"
    )

    assert list_utc_times(tasks) == ["14:00", "13:00"]


async def test_weekly_series_uses_only_the_chosen_weekdays(planner):
    tasks = await planner.create_series(frequency="weekly", weekdays=[1, 3], until="2027-04-05")

    assert list_days(tasks) == ["2027-03-29", "2027-03-31", "2027-04-05"]


async def test_monthly_series_uses_the_last_day_of_a_shorter_month(planner):
    tasks = await planner.create_series(
        period=build_period("2027-01-31"), frequency="monthly", until="2027-03-31"
    )

    assert list_days(tasks) == ["2027-01-31", "2027-02-28", "2027-03-31"]


async def test_editing_one_occurrence_leaves_the_others(planner):
    tasks = await planner.create_series()

    await planner.patch_task(tasks[1], notes="Key")

    assert await planner.list_values("notes") == ["", "Key", "", ""]


async def test_editing_following_occurrences_keeps_the_new_local_time(planner):
    tasks = await planner.create_series()
    period = build_period("2027-03-27", "14:00", "15:00")

    await planner.patch_task(tasks[1], scope="following", **period)

    assert list_utc_times(await planner.list_tasks()) == ["09:00", "14:00", "13:00", "13:00"]


async def test_moving_a_weekly_series_updates_its_weekdays(planner):
    tasks = await planner.create_series(frequency="weekly", weekdays=[5], until="2027-04-02")

    await planner.patch_task(tasks[0], scope="following", **build_period("2027-03-29"))

    moved_tasks = await planner.list_tasks()
    assert list_days(moved_tasks) == ["2027-03-29", "2027-04-05"]
    assert moved_tasks[1]["recurrence"]["weekdays"] == [1]


async def test_cancelling_following_occurrences_keeps_done_ones(tenant, planner):
    tasks = await planner.create_series()
    await tenant.field_user.post(f"/tasks/{tasks[2]['id']}/complete")

    await tenant.manager.post(f"/tasks/{tasks[1]['id']}/cancel?scope=following")

    assert await planner.list_values("status") == ["planned", "cancelled", "done", "cancelled"]


async def test_scope_following_on_a_single_task_deletes_no_other(tenant, planner):
    deleted_task, kept_task = await planner.create_task(), await planner.create_task()

    await tenant.manager.delete(f"/tasks/{deleted_task['id']}?scope=following")

    assert await planner.list_tasks() == [kept_task]


async def test_each_change_of_a_series_sends_one_notification(tenant, planner):
    task, *_ = await planner.create_series()

    await planner.patch_task(task, scope="following", **build_period("2027-03-25"))
    await tenant.manager.delete(f"/tasks/{task['id']}?scope=following")

    kinds = await planner.list_notification_kinds(tenant.field_user)
    assert kinds == ["taskAssigned", "taskRescheduled", "taskCancelled"]
