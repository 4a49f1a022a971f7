export const en = {
  "documentation": {
    "types": {
      "home_visit": "Home visit",
      "parent_meeting": "Parent meeting",
      "assignment": "Assignment",
      "other": "Other"
    },
    "status": {
      "draft": "Draft",
      "signed": "Signed",
      "final": "Final",
      "superseded": "Corrected"
    },
    "openEntry": "Open entry",
    "version": "Version {{version}}",
    "confidential": "Confidential",
    "attachments": "Attachments",
    "followUpTask": "Add a follow-up task",
    "history": {
      "thisWeek": "This week",
      "lastWeek": "Last week",
      "later": "Later",
      "openSearch": "Search and filter",
      "closeSearch": "Close search",
      "search": "Search the history",
      "filters": {
        "all": "All",
        "drafts": "Drafts",
        "home_visit": "Home visits",
        "parent_meeting": "Parent meetings",
        "assignment": "Assignments",
        "other": "Other",
        "concerns": "Child protection",
        "time": "Time entries"
      },
      "emptyTitle": "No entries yet",
      "emptyMessage": "Visits and booked time appear here. Start with New documentation.",
      "noResultsMessage": "Try another word or filter.",
      "mayBeOutdated": "You are not assigned to this client, so this history may be incomplete.",
      "hours": "{{duration}} h",
      "timerRunning": "timer running",
      "signed": "signed",
      "hash": "Hash {{hash}}"
    },
    "editor": {
      "autosaved": "Autosaved",
      "saveDraft": "Save draft",
      "draftSaved": "Draft saved",
      "saveFailed": "The draft could not be saved on this phone",
      "rejectedTitle": "This version is only on your phone",
      "sendRejected": "Send this version",
      "rejectedAfterFinal": "Changes made before the entry was finalised elsewhere",
      "dateAndTime": "Date and time",
      "date": "Date",
      "start": "Start",
      "end": "End",
      "hasEnd": "Record the end",
      "endsNextDay": "Ends on the next day",
      "timeSkipped": "This time does not exist, because the clocks change that night.",
      "timerRunning": "Timer running",
      "fromTimer": "From the timer",
      "timeBooked": "Time booked",
      "linkedToAssignment": "linked to the assignment",
      "participants": "Participants",
      "addParticipants": "Add participants",
      "otherParticipant": "Someone else",
      "otherParticipantPlaceholder": "Name",
      "notes": "Notes",
      "notesPlaceholder": "What happened, and what was agreed?",
      "bold": "Bold",
      "italic": "Italic",
      "underline": "Underline",
      "heading": "Heading",
      "bulletList": "Bulleted list",
      "numberedList": "Numbered list",
      "insertOutline": "Start from an outline",
      "showNotes": "Show notes",
      "notesHidden": "Hidden while someone else may hold the phone",
      "editSignedNotes": "Edit the signed notes",
      "confidentialDescription": "Only you can read text and attachments (§ 65 SGB VIII).",
      "delete": "Delete draft",
      "deleteTitle": "Delete this draft?",
      "deleteMessage": "Its text, attachments and signatures are deleted. Booked time is kept.",
      "deleted": "Draft deleted"
    },
    "outlines": {
      "home_visit": [
        "Situation",
        "Observations",
        "Agreed"
      ],
      "parent_meeting": [
        "Occasion",
        "The parents’ view",
        "Agreed"
      ],
      "assignment": [
        "Goal",
        "What we did",
        "Next steps"
      ],
      "other": [
        "Occasion",
        "Result"
      ]
    },
    "finalise": {
      "action": "Finalise",
      "title": "Finalise this entry?",
      "confirm": "Finalise and lock",
      "message": "It can then be changed only by a correction, and the original stays visible.",
      "withoutNotes": "The entry has no notes.",
      "withoutSignature": "Nobody has signed it, and no signature can be added later.",
      "forAuthor": "{{name}} no longer has access. You can finalise the draft unchanged, which is logged under your name."
    },
    "signature": {
      "title": "Signature",
      "sign": "Sign",
      "none": "No signature yet",
      "addAnother": "Add another signature",
      "visitWith": "{{type}} with {{name}}",
      "checkTimer": "Check the timer’s end before signing",
"stopsTimer": "Confirming stops the timer at {{time}}.",
      "includeNotes": "Also confirm the written notes",
      "name": "Name",
      "role": "Role",
      "roles": {
        "parent": "Parent",
        "guardian": "Guardian",
        "client": "Client",
        "other": "Other"
      },
      "canvas": "Signature field. Sign with your finger.",
      "signHere": "Sign here",
      "statements": {
        "attendance": "I confirm that this visit took place.",
        "content": "I confirm this visit and the notes shown above."
      },
      "scopes": {
        "attendance": "confirms the visit",
        "content": "confirms visit and notes"
      },
      "clear": "Clear",
      "confirm": "Confirm",
      "voided": "Voided",
      "inherited": "signed on an earlier version",
      "voidTitle": "Void this signature?",
      "voidMessage": "It stays in the record, marked as voided.",
      "void": "Void signature",
      "changeTitle": "Change what was signed?",
      "changeMessage": "The change voids the signature of {{names}}. You would need to ask for a new one.",
      "change": "Change and void"
    },
    "entry": {
      "verdicts": {
        "unchanged": "Final and unchanged",
        "altered": "The content does not match its hash",
        "unchecked": "Final"
      },
      "explanations": {
        "unchanged": "This phone recomputed the hash from the text, the signatures and the time. It equals the one stored when the entry was finalised.",
        "altered": "The entry may have been altered after it was finalised. Please tell your manager.",
        "unchecked": "The hash cannot be checked here, because this phone does not hold the whole entry."
      },
      "hashTitle": "Hash (SHA-256)",
      "finalisedAt": "Finalised {{time}}",
      "with": "With {{names}}",
      "noNotes": "No notes",
      "confidentialText": "Only {{name}} can read this entry.",
      "draftText": "The text is visible once {{name}} has finalised it.",
      "share": "Share as PDF",
      "shareSensitiveTitle": "Share sensitive content?",
      "shareSensitiveMessage": "The PDF contains confidential text or a child protection concern. Check who receives it."
    },
    "correction": {
      "create": "Create correction",
      "reason": "Reason for the correction",
      "reasonHint": "The original stays visible beside the new version.",
      "start": "Continue",
      "title": "Correction, version {{version}}",
      "editReason": "Change the reason",
      "versions": "Versions",
      "original": "Original",
      "openNewest": "Newest version",
      "superseded": "A newer version corrects this entry"
    },
    "concern": {
      "title": "Child protection concern",
      "openTitle": "Open child protection concern",
      "raise": "Report a child protection concern",
      "raiseDescription": "Alerts the coordinators (§ 8a SGB VIII)",
      "summary": "What worries you?",
      "summaryHint": "Coordinators read this summary, even on a draft or a confidential entry. It stays until one of them has seen it. The app reports nothing to any authority.",
      "send": "Alert coordinators",
      "unseenByAuthor": "Nobody has seen this yet. If it is urgent, phone your coordinator.",
      "unseen": "No coordinator has acknowledged this yet.",
      "acknowledgedBy": "Acknowledged by {{name}} · {{time}}",
      "acknowledge": "Acknowledge",
      "remove": "Remove"
    }
  },
  "errors": {
    "attachments_not_uploaded": "An attachment has not been uploaded yet. Retry or remove it.",
    "body_too_long": "The notes are too long. Please shorten them.",
    "concern_changed": "The concern was changed in the meantime. Please read it again.",
    "concern_not_acknowledged": "A child protection concern stays until a coordinator has acknowledged it.",
    "concern_summary_required": "A child protection concern needs a summary.",
    "correction_reason_required": "A correction needs a reason.",
    "documentation_final": "This entry is final. Only a correction can change it.",
    "documentation_not_final": "This entry is still a draft.",
    "documentation_superseded": "Someone has already started a correction of this version.",
    "signature_empty": "The signature is empty.",
    "signature_invalid": "The signature could not be read. Please sign again."
  }
};

export const de: typeof en = {
  "documentation": {
    "types": {
      "home_visit": "Hausbesuch",
      "parent_meeting": "Elterngespräch",
      "assignment": "Einsatz",
      "other": "Sonstiges"
    },
    "status": {
      "draft": "Entwurf",
      "signed": "Unterschrieben",
      "final": "Final",
      "superseded": "Korrigiert"
    },
    "openEntry": "Eintrag öffnen",
    "version": "Version {{version}}",
    "confidential": "Vertraulich",
    "attachments": "Anhänge",
    "followUpTask": "Folgeaufgabe anlegen",
    "history": {
      "thisWeek": "Diese Woche",
      "lastWeek": "Letzte Woche",
      "later": "Später",
      "openSearch": "Suchen und filtern",
      "closeSearch": "Suche schließen",
      "search": "Im Verlauf suchen",
      "filters": {
        "all": "Alle",
        "drafts": "Entwürfe",
        "home_visit": "Hausbesuche",
        "parent_meeting": "Elterngespräche",
        "assignment": "Einsätze",
        "other": "Sonstiges",
        "concerns": "Kinderschutz",
        "time": "Zeiten"
      },
      "emptyTitle": "Noch keine Einträge",
      "emptyMessage": "Hier erscheinen Besuche und erfasste Zeiten. Beginnen Sie mit einer neuen Dokumentation.",
      "noResultsMessage": "Versuchen Sie es mit einem anderen Wort oder Filter.",
      "mayBeOutdated": "Sie sind diesem Fall nicht zugeordnet. Der Verlauf kann daher unvollständig sein.",
      "hours": "{{duration}} Std.",
      "timerRunning": "Timer läuft",
      "signed": "unterschrieben",
      "hash": "Prüfsumme {{hash}}"
    },
    "editor": {
      "autosaved": "Gespeichert",
      "saveDraft": "Speichern",
      "draftSaved": "Entwurf gespeichert",
      "saveFailed": "Der Entwurf konnte auf diesem Gerät nicht gespeichert werden",
      "rejectedTitle": "Diese Fassung liegt nur auf Ihrem Gerät",
      "sendRejected": "Diese Fassung senden",
      "rejectedAfterFinal": "Änderungen, die vor dem Abschluss nicht mehr übertragen wurden",
      "dateAndTime": "Datum und Uhrzeit",
      "date": "Datum",
      "start": "Beginn",
      "end": "Ende",
      "hasEnd": "Ende angeben",
      "endsNextDay": "Endet am Folgetag",
      "timeSkipped": "Diese Uhrzeit gibt es wegen der Zeitumstellung nicht.",
      "timerRunning": "Timer läuft",
      "fromTimer": "Vom Timer",
      "timeBooked": "Zeit erfasst",
      "linkedToAssignment": "mit Einsatz verknüpft",
      "participants": "Teilnehmende",
      "addParticipants": "Teilnehmende hinzufügen",
      "otherParticipant": "Weitere Person",
      "otherParticipantPlaceholder": "Name",
      "notes": "Notizen",
      "notesPlaceholder": "Was ist passiert, was wurde vereinbart?",
      "bold": "Fett",
      "italic": "Kursiv",
      "underline": "Unterstrichen",
      "heading": "Überschrift",
      "bulletList": "Aufzählung",
      "numberedList": "Nummerierung",
      "insertOutline": "Mit Gliederung beginnen",
      "showNotes": "Notizen anzeigen",
      "notesHidden": "Verborgen, solange jemand anderes das Gerät hält",
      "editSignedNotes": "Unterschriebenen Text ändern",
      "confidentialDescription": "Text und Anhänge sind nur für Sie lesbar (§ 65 SGB VIII).",
      "delete": "Entwurf löschen",
      "deleteTitle": "Entwurf löschen?",
      "deleteMessage": "Text, Anhänge und Unterschriften werden gelöscht. Erfasste Zeiten bleiben erhalten.",
      "deleted": "Entwurf gelöscht"
    },
    "outlines": {
      "home_visit": [
        "Situation",
        "Beobachtungen",
        "Vereinbarungen"
      ],
      "parent_meeting": [
        "Anlass",
        "Sicht der Eltern",
        "Vereinbarungen"
      ],
      "assignment": [
        "Ziel",
        "Verlauf",
        "Nächste Schritte"
      ],
      "other": [
        "Anlass",
        "Ergebnis"
      ]
    },
    "finalise": {
      "action": "Abschließen",
      "title": "Eintrag abschließen?",
      "confirm": "Endgültig abschließen",
      "message": "Danach ist nur noch eine Korrektur möglich. Das Original bleibt sichtbar.",
      "withoutNotes": "Der Eintrag enthält keine Notizen.",
      "withoutSignature": "Niemand hat unterschrieben, und das lässt sich nicht nachholen.",
      "forAuthor": "{{name}} hat keinen Zugriff mehr. Sie können den Entwurf unverändert abschließen. Das wird unter Ihrem Namen protokolliert."
    },
    "signature": {
      "title": "Unterschrift",
      "sign": "Unterschreiben",
      "none": "Noch keine Unterschrift",
      "addAnother": "Weitere Unterschrift",
      "visitWith": "{{type}} mit {{name}}",
      "checkTimer": "Prüfen Sie vor der Unterschrift das Ende des Timers",
"stopsTimer": "Mit der Bestätigung endet der Timer um {{time}} Uhr.",
      "includeNotes": "Auch die Notizen bestätigen",
      "name": "Name",
      "role": "Rolle",
      "roles": {
        "parent": "Elternteil",
        "guardian": "Vormund",
        "client": "Klient*in",
        "other": "Andere"
      },
      "canvas": "Unterschriftsfeld. Bitte mit dem Finger unterschreiben.",
      "signHere": "Hier unterschreiben",
      "statements": {
        "attendance": "Ich bestätige, dass dieser Termin stattgefunden hat.",
        "content": "Ich bestätige diesen Termin und die oben gezeigten Notizen."
      },
      "scopes": {
        "attendance": "bestätigt den Termin",
        "content": "bestätigt Termin und Notizen"
      },
      "clear": "Löschen",
      "confirm": "Bestätigen",
      "voided": "Ungültig",
      "inherited": "aus früherer Version",
      "voidTitle": "Unterschrift ungültig machen?",
      "voidMessage": "Sie bleibt erhalten und wird als ungültig gekennzeichnet.",
      "void": "Ungültig machen",
      "changeTitle": "Unterschriebene Angaben ändern?",
      "changeMessage": "Durch die Änderung wird die Unterschrift von {{names}} ungültig. Sie müssten eine neue einholen.",
      "change": "Trotzdem ändern"
    },
    "entry": {
      "verdicts": {
        "unchanged": "Final und unverändert",
        "altered": "Der Inhalt passt nicht zur Prüfsumme",
        "unchecked": "Final"
      },
      "explanations": {
        "unchanged": "Dieses Gerät hat die Prüfsumme aus Text, Unterschriften und Zeitpunkt neu berechnet. Sie stimmt mit der beim Abschluss gespeicherten überein.",
        "altered": "Der Eintrag wurde möglicherweise nach dem Abschluss verändert. Bitte informieren Sie Ihre Leitung.",
        "unchecked": "Die Prüfsumme lässt sich hier nicht prüfen, weil diesem Gerät nicht der ganze Eintrag vorliegt."
      },
      "hashTitle": "Prüfsumme (SHA-256)",
      "finalisedAt": "Abgeschlossen {{time}}",
      "with": "Mit {{names}}",
      "noNotes": "Keine Notizen",
      "confidentialText": "Nur {{name}} kann diesen Eintrag lesen.",
      "draftText": "Der Text ist sichtbar, sobald {{name}} ihn abgeschlossen hat.",
      "share": "Als PDF teilen",
      "shareSensitiveTitle": "Sensible Inhalte teilen?",
      "shareSensitiveMessage": "Das PDF enthält vertraulichen Text oder einen Kinderschutzhinweis. Prüfen Sie, wer es erhält."
    },
    "correction": {
      "create": "Korrigieren",
      "reason": "Grund der Korrektur",
      "reasonHint": "Das Original bleibt neben der neuen Version sichtbar.",
      "start": "Weiter",
      "title": "Korrektur, Version {{version}}",
      "editReason": "Grund ändern",
      "versions": "Versionen",
      "original": "Original",
      "openNewest": "Neueste Version",
      "superseded": "Eine neuere Version korrigiert diesen Eintrag"
    },
    "concern": {
      "title": "Kinderschutzhinweis",
      "openTitle": "Offener Kinderschutzhinweis",
      "raise": "Kinderschutzhinweis melden",
      "raiseDescription": "Informiert die Koordination (§ 8a SGB VIII)",
      "summary": "Was bereitet Ihnen Sorge?",
      "summaryHint": "Die Koordination liest diese Zusammenfassung, auch bei Entwürfen und vertraulichen Einträgen. Der Hinweis bleibt, bis sie ihn gesehen hat. Die App meldet nichts an Behörden.",
      "send": "Koordination informieren",
      "unseenByAuthor": "Noch hat das niemand gesehen. Rufen Sie in dringenden Fällen die Koordination an.",
      "unseen": "Die Koordination hat dies noch nicht zur Kenntnis genommen.",
      "acknowledgedBy": "Zur Kenntnis genommen von {{name}} · {{time}}",
      "acknowledge": "Zur Kenntnis nehmen",
      "remove": "Entfernen"
    }
  },
  "errors": {
    "attachments_not_uploaded": "Ein Anhang ist noch nicht hochgeladen. Versuchen Sie es erneut oder entfernen Sie ihn.",
    "body_too_long": "Die Notizen sind zu lang. Bitte kürzen Sie den Text.",
    "concern_changed": "Der Hinweis wurde inzwischen geändert. Bitte lesen Sie ihn erneut.",
    "concern_not_acknowledged": "Ein Kinderschutzhinweis bleibt, bis die Koordination ihn zur Kenntnis genommen hat.",
    "concern_summary_required": "Ein Kinderschutzhinweis braucht eine Zusammenfassung.",
    "correction_reason_required": "Eine Korrektur braucht einen Grund.",
    "documentation_final": "Dieser Eintrag ist abgeschlossen. Nur eine Korrektur kann ihn ändern.",
    "documentation_not_final": "Dieser Eintrag ist noch ein Entwurf.",
    "documentation_superseded": "Zu dieser Version gibt es bereits eine Korrektur.",
    "signature_empty": "Die Unterschrift ist leer.",
    "signature_invalid": "Die Unterschrift war nicht lesbar. Bitte erneut unterschreiben."
  }
};
