/** Scores by option set. An option without one is not applicable. */
export const OPTION_SCORES = {
  compliance: { yes: 1, no: 0 },
  condition: { ok: 1, defect: 0 },
  stockLevel: { full: 2, low: 1, empty: 0 },
};

const REQUIRED = { required: true };
const PERSONAL = { isPersonal: true };
const COMPLIANCE_CHECK = { required: true, optionSet: 'compliance' };
const CONDITION_CHECK = { required: true, optionSet: 'condition' };
const VEHICLE_PARTS = [
  'tyres',
  'lights',
  'brakes',
  'glass',
  'fluids',
  'bodywork',
];
const PEOPLE_CHECKS = ['ppe', 'induction', 'firstAid'];
const SITE_CHECKS = ['walkways', 'edges', 'cables', 'fireExits'];

/** Visible when any of `fieldIds` has the answer `value`. */
const showWhen = (fieldIds, value) => ({
  visibilityCondition: {
    match: 'any',
    rules: fieldIds.map(fieldId => ({ fieldId, operator: 'equals', value })),
  },
});

/** Each field is `[id, type, attributes]`. Its texts are in templatePresets.json. */
export const TEMPLATE_PRESETS = {
  storeVisit: {
    icon: 'storefront-outline',
    fields: [
      ['arrival', 'section'],
      ['store', 'text', REQUIRED],
      ['location', 'location'],
      ['purpose', 'singleChoice', { ...REQUIRED, optionSet: 'visitPurpose' }],
      ['shelf', 'section'],
      ['stock', 'singleChoice', { ...REQUIRED, optionSet: 'stockLevel' }],
      ['prices', 'singleChoice', COMPLIANCE_CHECK],
      ['promotion', 'singleChoice', COMPLIANCE_CHECK],
      [
        'promotionReason',
        'text',
        { ...REQUIRED, ...showWhen(['promotion'], 'no') },
      ],
      ['share', 'slider', { step: 5, unit: '%' }],
      ['shelfPhotos', 'photo', { maxCount: 6, isCameraOnly: true }],
      ['hasOrder', 'yesNo', REQUIRED],
      [
        'order',
        'section',
        { ...REQUIRED, isRepeating: true, ...showWhen(['hasOrder'], true) },
      ],
      ['product', 'barcode', REQUIRED],
      ['cases', 'number', { ...REQUIRED, min: 1 }],
      ['casePrice', 'decimal', { ...REQUIRED, min: 0 }],
      ['lineValue', 'calculated', { formula: '{cases}*{casePrice}' }],
      ['summary', 'section'],
      [
        'orderValue',
        'calculated',
        { formula: '{lineValue}', ...showWhen(['hasOrder'], true) },
      ],
      ['impression', 'rating'],
      ['notes', 'longText'],
      ['nextVisit', 'date'],
    ],
  },
  serviceReport: {
    icon: 'wrench-outline',
    fields: [
      ['job', 'section'],
      ['site', 'text', REQUIRED],
      ['location', 'location'],
      ['asset', 'barcode'],
      ['jobType', 'singleChoice', { ...REQUIRED, optionSet: 'jobType' }],
      ['arrivedAt', 'dateTime', REQUIRED],
      ['work', 'section'],
      [
        'fault',
        'longText',
        { ...REQUIRED, ...showWhen(['jobType'], 'repair') },
      ],
      ['beforePhotos', 'photo', { maxCount: 5 }],
      ['workDone', 'longText', REQUIRED],
      ['afterPhotos', 'photo', { maxCount: 5 }],
      ['hours', 'decimal', { ...REQUIRED, min: 0, max: 24, unit: 'h' }],
      ['parts', 'section', { isRepeating: true }],
      ['part', 'text', REQUIRED],
      ['quantity', 'number', { ...REQUIRED, min: 1 }],
      ['unitPrice', 'decimal', { min: 0 }],
      ['lineCost', 'calculated', { formula: '{quantity}*{unitPrice}' }],
      ['signOff', 'section'],
      ['partsCost', 'calculated', { formula: '{lineCost}' }],
      ['isComplete', 'yesNo', REQUIRED],
      [
        'followUp',
        'longText',
        { ...REQUIRED, ...showWhen(['isComplete'], false) },
      ],
      ['customerEmail', 'email'],
      ['signature', 'signature'],
    ],
  },
  safetyAudit: {
    icon: 'hard-hat',
    fields: [
      ['details', 'section'],
      ['site', 'text', REQUIRED],
      ['location', 'location'],
      ['workerCount', 'number', { min: 0 }],
      ['people', 'section'],
      ...PEOPLE_CHECKS.map(id => [id, 'singleChoice', COMPLIANCE_CHECK]),
      ['workArea', 'section'],
      ...SITE_CHECKS.map(id => [id, 'singleChoice', COMPLIANCE_CHECK]),
      [
        'actions',
        'section',
        {
          ...REQUIRED,
          isRepeating: true,
          ...showWhen([...PEOPLE_CHECKS, ...SITE_CHECKS], 'no'),
        },
      ],
      ['action', 'longText', REQUIRED],
      ['risk', 'singleChoice', { ...REQUIRED, optionSet: 'severity' }],
      ['actionPhotos', 'photo', { maxCount: 2, isCameraOnly: true }],
      ['dueDate', 'date'],
      ['signOff', 'section'],
      ['notes', 'longText'],
      ['signature', 'signature', REQUIRED],
    ],
  },
  vehicleCheck: {
    icon: 'truck-check-outline',
    fields: [
      ['vehicle', 'section'],
      ['registration', 'text', { ...REQUIRED, maxLength: 20 }],
      ['odometer', 'number', { ...REQUIRED, min: 0 }],
      ['fuel', 'slider', { step: 5, unit: '%' }],
      ['walkAround', 'section'],
      ...VEHICLE_PARTS.map(id => [id, 'singleChoice', CONDITION_CHECK]),
      ['defects', 'section', showWhen(VEHICLE_PARTS, 'defect')],
      ['defectDetails', 'longText', REQUIRED],
      ['defectPhotos', 'photo', { isCameraOnly: true }],
      ['declaration', 'section'],
      ['isRoadworthy', 'yesNo', REQUIRED],
      ['signature', 'signature', REQUIRED],
    ],
  },
  proofOfDelivery: {
    icon: 'package-variant-closed-check',
    fields: [
      ['delivery', 'section'],
      ['orderNumber', 'text', REQUIRED],
      ['location', 'location', { ...PERSONAL, targetAccuracyMeters: 50 }],
      ['arrivedAt', 'dateTime', REQUIRED],
      ['isDelivered', 'yesNo', REQUIRED],
      [
        'failureReason',
        'singleChoice',
        {
          ...REQUIRED,
          optionSet: 'deliveryFailure',
          ...showWhen(['isDelivered'], false),
        },
      ],
      ['photos', 'photo', { maxCount: 3, isCameraOnly: true }],
      [
        'parcels',
        'section',
        { ...REQUIRED, isRepeating: true, ...showWhen(['isDelivered'], true) },
      ],
      ['parcel', 'barcode', REQUIRED],
      ['isDamaged', 'yesNo', REQUIRED],
      ['damage', 'text', { ...REQUIRED, ...showWhen(['isDamaged'], true) }],
      ['recipient', 'section', showWhen(['isDelivered'], true)],
      ['recipientName', 'text', { ...REQUIRED, ...PERSONAL }],
      ['signature', 'signature', REQUIRED],
    ],
  },
  incident: {
    icon: 'alert-octagon-outline',
    fields: [
      ['event', 'section'],
      [
        'incidentType',
        'singleChoice',
        { ...REQUIRED, optionSet: 'incidentType' },
      ],
      ['severity', 'singleChoice', { ...REQUIRED, optionSet: 'severity' }],
      ['occurredAt', 'dateTime', REQUIRED],
      ['location', 'location'],
      ['description', 'longText', REQUIRED],
      ['people', 'section', { isRepeating: true }],
      ['personName', 'text', { ...REQUIRED, ...PERSONAL }],
      ['personPhone', 'phone'],
      ['isInjured', 'yesNo', { ...REQUIRED, ...PERSONAL }],
      [
        'injury',
        'longText',
        { ...REQUIRED, ...PERSONAL, ...showWhen(['isInjured'], true) },
      ],
      ['evidence', 'section'],
      ['photos', 'photo'],
      ['video', 'video'],
      ['documents', 'file', PERSONAL],
      ['response', 'section'],
      ['actionTaken', 'longText', REQUIRED],
      ['notified', 'multiChoice', { optionSet: 'notified' }],
      ['isAreaSafe', 'yesNo', REQUIRED],
    ],
  },
};
