const buildFloorFields = floor => [
  { id: `floor${floor}`, type: 'section', label: `Floor ${floor}` },
  ...Array.from({ length: 20 }, (_, index) => {
    const room = floor * 100 + index + 1;
    return { id: `room${room}`, type: 'yesNo', label: `Room ${room}` };
  }),
];

/** 168 fields, which is more than one SortableList holds. */
export const LONG_AUDIT_FIELDS = [1, 2, 3, 4, 5, 6, 7, 8].flatMap(
  buildFloorFields,
);
