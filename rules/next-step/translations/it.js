export default {
  'expired-doc': {
    label: 'Dichiarazione di conformità scaduta',
    title: 'Rinnova la dichiarazione di conformità di {{code}}',
    reason:
      'La data di riesame fissata dalla tua azienda per {{name}} è trascorsa ({{date}}). La legge non prevede scadenze, ma la dichiarazione va tenuta aggiornata.',
    reasonUndated:
      'La tua azienda ha contrassegnato come scaduta la dichiarazione di {{name}}. La legge non prevede scadenze, ma la dichiarazione va tenuta aggiornata.',
    action: 'Apri {{code}}',
  },
  'not-recyclable': {
    label: 'Non riciclabile in un mercato UE',
    title: 'Pianifica un imballaggio riciclabile per {{code}}',
    reason:
      '{{name}} è classificato non riciclabile. I suoi mercati UE: {{markets}}. La classe è indicativa finché l’UE non pubblica il suo metodo; salvo esenzioni, questi imballaggi saranno vietati non prima del 2030.',
    action: 'Apri {{code}}',
  },
  'missing-substance-declaration': {
    label: 'Dichiarazione articolo 5 mancante',
    title: 'Aggiungi una dichiarazione sulle sostanze per {{code}}',
    reason:
      '{{name}} non ha una dichiarazione sulle sostanze. La documentazione tecnica deve dimostrare il rispetto dell’articolo 5.',
    reasonParts:
      '{{name}} ha dichiarazioni sulle sostanze solo per alcuni componenti. Nella documentazione tecnica servono ancora prove per: {{parts}}.',
    foodContact:
      'L’imballaggio è a contatto con alimenti, quindi le prove devono coprire metalli pesanti e PFAS.',
    noFoodContact: 'Le prove devono coprire i metalli pesanti.',
    unknownContact:
      'Le prove devono coprire i metalli pesanti, e anche le PFAS se l’imballaggio è a contatto con alimenti.',
    action: 'Apri {{code}}',
  },
  'component-gap': {
    label: 'Lacuna aperta in un componente',
    ask: {
      title: 'Chiedi a {{supplier}} i dati di {{part}}',
      reason: 'Per questo componente di {{name}} ({{code}}) manca: {{fields}}.',
      action: 'Chiedi al fornitore',
    },
    find: {
      title: 'Ottieni i dati mancanti di {{part}}',
      reason:
        'Questo componente di {{name}} ({{code}}) non ha un fornitore registrato, e manca: {{fields}}.',
      action: 'Scegli un fornitore',
    },
    waiting: {
      title: 'In attesa di {{supplier}} fino al {{date}}',
      reason: 'Hai chiesto i dati di {{part}} in {{name}} ({{code}}). Manca ancora: {{fields}}.',
      action: 'Apri la richiesta',
    },
    review: {
      title: 'Esamina la risposta di {{supplier}}',
      reason:
        'È arrivata la risposta su {{part}} in {{name}} ({{code}}). La lacuna resta aperta finché la risposta non è accettata.',
      action: 'Leggi la risposta',
    },
    shared_one: 'Il componente blocca {{count, number}} SKU.',
    shared_other: 'Il componente blocca {{count, number}} SKU, e una sola risposta vale per tutti.',
  },
  'upcoming-deadline': {
    label: 'Scadenza entro 30 giorni',
    title: 'In arrivo: {{title}}',
    reason: 'La data è il {{date}}. Vincola: {{binds}}.',
    reasonConditional:
      'La data è non prima del {{date}}: slitta se l’atto UE da cui dipende è in ritardo. Vincola: {{binds}}.',
    action: 'Vedi la scadenza',
  },
  'doc-not-issued': {
    label_one: '{{count, number}} SKU non ha una dichiarazione di conformità emessa',
    label_other: '{{count, number}} SKU non hanno una dichiarazione di conformità emessa',
  },
  'doc-lapsing': {
    label_one: '{{count, number}} dichiarazione di conformità scade entro 30 giorni',
    label_other: '{{count, number}} dichiarazioni di conformità scadono entro 30 giorni',
  },
  'not-graded': {
    label_one: '{{count, number}} SKU non ha una classe di riciclabilità',
    label_other: '{{count, number}} SKU non hanno una classe di riciclabilità',
  },
  none: {
    title: 'Nulla da fare',
    reason: 'Nessuna delle cinque regole rileva qualcosa da fare.',
    reasonAdvisories:
      'Nessuna delle cinque regole rileva qualcosa da fare, ma i punti seguenti richiedono la tua attenzione.',
    reasonEmpty: 'Quest’area di lavoro non ha ancora SKU da valutare.',
  },
  fields: {
    heavy_metals: 'metalli pesanti',
    pfas: 'PFAS',
    recycled_content: 'contenuto riciclato',
    weight: 'peso',
    material_composition: 'composizione dei materiali',
    recyclability_evidence: 'prova di riciclabilità',
    food_contact_declaration: 'dichiarazione per il contatto alimentare',
  },
};
