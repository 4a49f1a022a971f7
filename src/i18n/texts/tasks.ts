export const en = {
  "tasks": {
    "allCoordinators": "All coordinators",
    "assignedBy": "from {{name}}",
    "assignedTo": "for {{name}}",
    "assignee": "Assigned to",
    "clientHint": "Everyone who can open this client’s file sees the task.",
    "complete": "Mark as done",
    "completed": "Task done",
    "date": "Date",
    "deleteTitle": "Delete this task?",
    "due": {
      "overdue": "Overdue",
      "today": "Today",
      "tomorrow": "Tomorrow",
      "nextDays": "Next few days",
      "later": "Later",
      "undated": "No date"
    },
    "dueLabel": "Due",
    "empty": {
      "open": {
        "title": "No open tasks",
        "message": "Note what you need to do, and get a reminder when it is due."
      },
      "assigned": {
        "title": "Nothing assigned",
        "message": "Tasks that you give to colleagues stay here until they are done."
      },
      "done": {
        "title": "Nothing done yet",
        "message": "Tasks that you check off appear here."
      }
    },
    "new": "New task",
    "nextWeek": "Next week",
    "note": "Note",
    "openDamageReport": "Trip and damage report",
    "openTasks": "Open tasks",
    "reminder": "A task is due",
    "reminderTime": "Reminder",
    "reopen": "Reopen",
    "reopened": "Task reopened",
    "saved": "Task saved",
    "segments": {
      "open": "Open",
      "assigned": "Assigned",
      "done": "Done"
    },
    "task": "Task",
    "title": "What needs doing?"
  },
  "errors": {
    "assignee_inactive": "This person’s account is deactivated.",
    "assignee_without_access": "This person has no access to the client’s file."
  }
};

export const de: typeof en = {
  "tasks": {
    "allCoordinators": "Gesamte Koordination",
    "assignedBy": "von {{name}}",
    "assignedTo": "für {{name}}",
    "assignee": "Zuständig",
    "clientHint": "Alle mit Zugriff auf diese Akte sehen die Aufgabe.",
    "complete": "Als erledigt markieren",
    "completed": "Aufgabe erledigt",
    "date": "Datum",
    "deleteTitle": "Diese Aufgabe löschen?",
    "due": {
      "overdue": "Überfällig",
      "today": "Heute",
      "tomorrow": "Morgen",
      "nextDays": "In den nächsten Tagen",
      "later": "Später",
      "undated": "Ohne Frist"
    },
    "dueLabel": "Fällig",
    "empty": {
      "open": {
        "title": "Keine offenen Aufgaben",
        "message": "Notieren Sie, was zu tun ist, und lassen Sie sich rechtzeitig erinnern."
      },
      "assigned": {
        "title": "Nichts zugewiesen",
        "message": "Aufgaben, die Sie im Team vergeben, stehen hier, bis sie erledigt sind."
      },
      "done": {
        "title": "Noch nichts erledigt",
        "message": "Abgehakte Aufgaben erscheinen hier."
      }
    },
    "new": "Neue Aufgabe",
    "nextWeek": "Nächste Woche",
    "note": "Notiz",
    "openDamageReport": "Fahrt und Schadensmeldung",
    "openTasks": "Offene Aufgaben",
    "reminder": "Eine Aufgabe ist fällig",
    "reminderTime": "Erinnerung",
    "reopen": "Wieder öffnen",
    "reopened": "Aufgabe wieder offen",
    "saved": "Aufgabe gespeichert",
    "segments": {
      "open": "Offen",
      "assigned": "Zugewiesen",
      "done": "Erledigt"
    },
    "task": "Aufgabe",
    "title": "Was ist zu tun?"
  },
  "errors": {
    "assignee_inactive": "Das Konto dieser Person ist deaktiviert.",
    "assignee_without_access": "Diese Person hat keinen Zugriff auf die Akte."
  }
};
