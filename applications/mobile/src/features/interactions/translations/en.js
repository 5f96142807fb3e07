export default {
  title: 'Interaction check',
  nameA: 'Scientific name A',
  nameB: 'Scientific name B',
  hint: 'Choose two scientific names to check one against the other.',
  result: 'Result',
  severities: {
    major: 'Major interaction',
    moderate: 'Moderate interaction',
    unrated: 'Interaction of unrated severity',
    minor: 'Minor interaction',
  },
  appliesTo: 'Applies to {{name}}: {{qualifier}}',
  noDescription: 'No description is recorded.',
  noRecord: 'No recorded interaction',
  noRecordHint:
    'This does not mean that they are safe together. The list is not exhaustive, so check a clinical reference.',
  emptyList: 'The directory holds no interactions at all yet, so this says nothing about these two.',
  asOf: 'Records as of {{date}}',
  notChecked: 'This pair could not be checked.',
  mayBeMore: 'This pair may have more records, and worse ones.',
  notDownloaded: 'The interaction list has not finished downloading, and the server cannot be reached.',
};
