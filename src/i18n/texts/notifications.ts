export const en = {
  notifications: {
    title: 'Notifications',
    permission: {
      granted: 'On. They never show names or content.',
      undetermined: 'Off. Tap to turn them on.',
      denied: 'Off. Tap to allow them in the phone’s settings.',
    },
    body: 'Open Fallbuch to see more.',
    message: 'New message',
    notice: 'New notice',
    update: 'Something new for you',
    alerts: {
      absence_decided: 'Your request was decided',
      absence_requested: 'News about staffing',
      assignment_assigned: 'New assignment',
      booking_cancelled: 'A vehicle booking was cancelled',
      concern_raised: 'Urgent: please review an entry',
      cover_requested: 'New cover request',
      pool_starting_soon: 'An open assignment starts soon',
      statement_due: 'Your monthly statement is due',
      statement_reopened: 'Your monthly statement was reopened',
      task_assigned: 'New task',
    },
  },
  errors: {},
};

export const de: typeof en = {
  notifications: {
    title: 'Benachrichtigungen',
    permission: {
      granted: 'An. Sie zeigen nie Namen oder Inhalte.',
      undetermined: 'Aus. Zum Einschalten tippen.',
      denied: 'Aus. Tippen, um sie in den Einstellungen des Telefons zu erlauben.',
    },
    body: 'Öffnen Sie Fallbuch, um mehr zu sehen.',
    message: 'Neue Nachricht',
    notice: 'Neue Mitteilung',
    update: 'Neuigkeit für Sie',
    alerts: {
      absence_decided: 'Ihr Antrag wurde entschieden',
      absence_requested: 'Neues zur Personalplanung',
      assignment_assigned: 'Neuer Einsatz',
      booking_cancelled: 'Eine Fahrzeugbuchung wurde storniert',
      concern_raised: 'Dringend: Bitte prüfen Sie einen Eintrag',
      cover_requested: 'Neue Vertretungsanfrage',
      pool_starting_soon: 'Ein offener Einsatz beginnt bald',
      statement_due: 'Ihr Monatsabschluss ist fällig',
      statement_reopened: 'Ihr Monatsabschluss wurde wieder geöffnet',
      task_assigned: 'Neue Aufgabe',
    },
  },
  errors: {},
};
