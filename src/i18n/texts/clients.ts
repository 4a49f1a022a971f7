export const en = {
  clients: {
    active: 'Active {{count}}',
    age: 'age {{count}}',
    client: 'Client',
    closed: 'Closed',
    covering: 'Covering {{count}}',
    emptyMessage: 'Clients appear here as soon as your organisation assigns them to you.',
    emptyTitle: 'No clients assigned',
    mine: 'Mine {{count}}',
    noClient: 'No client',
    noResultsMessage: 'Try another name, file number or filter.',
    searchPlaceholder: 'Name or file number',
  },
  errors: {},
};

export const de: typeof en = {
  clients: {
    active: 'Aktiv {{count}}',
    age: '{{count}} Jahre',
    client: 'Klient/in',
    closed: 'Beendet',
    covering: 'Vertretung {{count}}',
    emptyMessage: 'Klienten erscheinen hier, sobald Ihr Träger sie Ihnen zuweist.',
    emptyTitle: 'Keine Klienten zugewiesen',
    mine: 'Meine {{count}}',
    noClient: 'Ohne Klient/in',
    noResultsMessage: 'Versuchen Sie einen anderen Namen, ein Aktenzeichen oder einen anderen Filter.',
    searchPlaceholder: 'Name oder Aktenzeichen',
  },
  errors: {},
};
