export const TASK_RESOURCES = [];
