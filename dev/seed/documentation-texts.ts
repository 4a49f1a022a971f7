/** `{name}` stands for the client's first name. */
export interface NoteTemplate {
  situation: string;
  observation: string;
  agreements: string[];
}

export const childNotes: NoteTemplate[] = [
  {
    situation:
      '{name} kommt seit den Ferien jeden Tag pünktlich zur Schule. Der Morgenplan hängt am Kühlschrank und wird genutzt.',
    observation: 'Der Ranzen war schon gepackt. {name} zeigt den Plan von sich aus und ist sichtlich stolz.',
    agreements: ['Hausaufgaben vor der Bildschirmzeit', 'Die Familie ruft im Sportverein an'],
  },
  {
    situation:
      'Am Wochenende gab es Streit um die Schlafenszeit. Wir haben den Abend Schritt für Schritt besprochen.',
    observation: '{name} wirkt müde, lässt sich beim Kartenspiel aber gut auf Regeln ein.',
    agreements: ['Ab 19:30 Uhr bleibt das Tablet in der Küche', 'Vorlesen als festes Abendritual'],
  },
  {
    situation:
      'Gemeinsam die Post der letzten zwei Wochen geöffnet und den Antrag auf Bildung und Teilhabe ausgefüllt.',
    observation:
      'Die Unterlagen liegen erstmals vollständig im Ordner. {name} hat währenddessen ruhig gemalt.',
    agreements: ['Schulbescheinigung bis Freitag besorgen'],
  },
  {
    situation: 'Mit {name} auf dem Spielplatz gewesen und über den Streit in der Pause gesprochen.',
    observation: '{name} kann die eigene Wut inzwischen benennen und geht von sich aus auf andere Kinder zu.',
    agreements: ['Stopp-Signal in der Schule ausprobieren', 'Rückmeldung der Klassenlehrerin einholen'],
  },
  {
    situation: 'Zusammen eingekauft und gekocht. Der Essensplan für die Woche steht und passt ins Budget.',
    observation: 'Der Umgangston ist entspannter als im letzten Monat. {name} wird für das Mithelfen gelobt.',
    agreements: ['Einmal am Tag gemeinsam essen', 'Kassenzettel im Haushaltsbuch sammeln'],
  },
  {
    situation: '{name} war drei Tage erkältet zu Hause. Die Schule wurde rechtzeitig informiert.',
    observation: 'Die Wohnung ist aufgeräumt und gelüftet. Der verpasste Stoff liegt bereits vor.',
    agreements: ['Vorsorgetermin in der Kinderarztpraxis vereinbaren'],
  },
  {
    situation:
      'Das Hilfeplangespräch vorbereitet. Die Familie sieht bei der Tagesstruktur die größten Fortschritte.',
    observation: '{name} wünscht sich mehr gemeinsame Zeit und sagt das zum ersten Mal direkt.',
    agreements: [
      'Jeden Samstag eine gemeinsame Unternehmung',
      'Eigene Ziele bis zum nächsten Termin notieren',
    ],
  },
];

export const teenagerNotes: NoteTemplate[] = [
  {
    situation: 'Mit {name} die Bewerbung für das Praktikum überarbeitet und an zwei Betriebe geschickt.',
    observation: '{name} arbeitet fast eine Stunde konzentriert und formuliert das Anschreiben selbst.',
    agreements: ['In einer Woche telefonisch nachfragen', 'Zeugnis einscannen'],
  },
  {
    situation: 'Die Schule meldet zwei Fehltage. {name} nennt Angst vor der Mathearbeit als Grund.',
    observation: 'Anfangs verschlossen, beim Spaziergang dann offen im Gespräch.',
    agreements: ['Termin bei der Schulsozialarbeit', 'Probestunde Nachhilfe am Mittwoch'],
  },
  {
    situation: 'Ausgehzeiten neu verhandelt. Beide Seiten haben einander ausreden lassen.',
    observation: '{name} schlägt selbst einen Kompromiss vor und hält die Kritik gut aus.',
    agreements: ['Unter der Woche um 21 Uhr zu Hause', 'Bei Verspätung eine Nachricht schreiben'],
  },
  {
    situation: 'Taschengeld und Handyvertrag durchgerechnet. Die offene Rechnung ist bezahlt.',
    observation: '{name} hat den Überblick über die Ausgaben und möchte für ein Fahrrad sparen.',
    agreements: ['Ausgaben zwei Wochen lang notieren'],
  },
  {
    situation: '{name} zum Probetraining begleitet. Der Kontakt zum Trainer gelang ohne Unterstützung.',
    observation: 'Nach dem Training gelöst und gesprächig, erzählt von zwei Mitschülern im Team.',
    agreements: ['Nächste Woche allein zum Training fahren', 'Kostenübernahme für den Beitrag klären'],
  },
];

export const parentMeetingNotes: NoteTemplate[] = [
  {
    situation: 'Das Zeugnis gemeinsam durchgesprochen. Die Mutter möchte Lernförderung beantragen.',
    observation: 'Sie erlebt die Hausaufgaben als täglichen Kampf und wünscht sich Entlastung.',
    agreements: ['Antrag beim nächsten Termin ausfüllen', 'Gespräch mit der Klassenlehrerin vereinbaren'],
  },
  {
    situation: 'Rückblick auf die Woche: Die Regeln zur Medienzeit haben an fünf von sieben Tagen gehalten.',
    observation: 'Die Mutter bleibt nach eigener Einschätzung ruhiger, wenn {name} protestiert.',
    agreements: ['Regeln unverändert beibehalten'],
  },
];
