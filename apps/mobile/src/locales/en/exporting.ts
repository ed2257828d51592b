export const exporting = {
  json: {
    title: 'Export everything',
    detail: 'A JSON file that Ironcue can import again'
  },
  csv: { title: 'Export sets', detail: 'A CSV file for spreadsheets' },
  syncing: 'Checking for changes from your other devices…',
  writing: 'Preparing your file… {{percent}}%',
  done_one: 'The file has {{count, number}} workout.',
  done_other: 'The file has {{count, number}} workouts.',
  unsynced: 'It may lack the latest from your other devices.',
  trainingOnly:
    'Assignments, comments and friends were left out. They need a connection.',
  failed:
    'Couldn’t make the file. Check that this device has free space, then try again.',
  behind: {
    title: 'Export before syncing is done?',
    message:
      'This device may not have your whole history yet. The file will hold only what is here now.',
    confirm: 'Export anyway'
  }
};
