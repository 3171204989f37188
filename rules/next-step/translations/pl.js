export default {
  'expired-doc': {
    label: 'Wygasła deklaracja zgodności',
    title: 'Odnów deklarację zgodności dla {{code}}',
    reason:
      'Twój własny termin przeglądu dla „{{name}}” minął {{date}}. Prawo nie określa terminu ważności, ale deklarację trzeba aktualizować.',
    reasonUndated:
      'Twoja firma oznaczyła deklarację dla „{{name}}” jako wygasłą. Prawo nie określa terminu ważności, ale deklarację trzeba aktualizować.',
    action: 'Otwórz {{code}}',
  },
  'not-recyclable': {
    label: 'Niezdatne do recyklingu na rynku UE',
    title: 'Zaplanuj opakowanie zdatne do recyklingu dla {{code}}',
    reason:
      'Opakowanie „{{name}}” oceniono jako niezdatne do recyklingu. Jego rynki UE: {{markets}}. Ocena jest orientacyjna, dopóki UE nie opublikuje metody; takie opakowania, o ile nie są zwolnione, będą zakazane najwcześniej od 2030 r.',
    action: 'Otwórz {{code}}',
  },
  'missing-substance-declaration': {
    label: 'Brak deklaracji z art. 5',
    title: 'Dodaj deklarację dotyczącą substancji dla {{code}}',
    reason:
      '„{{name}}” nie ma deklaracji dotyczącej substancji. Dokumentacja techniczna musi wykazywać zgodność z art. 5.',
    reasonParts:
      '„{{name}}” ma deklaracje dotyczące substancji tylko dla części elementów. W dokumentacji technicznej nadal brak dowodów dla: {{parts}}.',
    foodContact:
      'Opakowanie ma kontakt z żywnością, więc dowody muszą obejmować metale ciężkie i PFAS.',
    noFoodContact: 'Dowody muszą obejmować metale ciężkie.',
    unknownContact:
      'Dowody muszą obejmować metale ciężkie, a jeśli opakowanie ma kontakt z żywnością, także PFAS.',
    action: 'Otwórz {{code}}',
  },
  'component-gap': {
    label: 'Brak danych elementu',
    ask: {
      title: 'Zapytaj dostawcę {{supplier}} o element {{part}}',
      reason: 'Brakujące dane tego elementu „{{name}}” ({{code}}): {{fields}}.',
      action: 'Zapytaj dostawcę',
    },
    find: {
      title: 'Zdobądź brakujące dane elementu {{part}}',
      reason:
        'Ten element „{{name}}” ({{code}}) nie ma przypisanego dostawcy. Brakujące dane: {{fields}}.',
      action: 'Wybierz dostawcę',
    },
    waiting: {
      title: 'Oczekiwanie na dostawcę {{supplier}} do {{date}}',
      reason:
        'Zapytano o element {{part}} w „{{name}}” ({{code}}). Nadal brakujące dane: {{fields}}.',
      action: 'Otwórz zapytanie',
    },
    review: {
      title: 'Sprawdź odpowiedź dostawcy {{supplier}}',
      reason:
        'Nadeszła odpowiedź dotycząca elementu {{part}} w „{{name}}” ({{code}}). Brak pozostaje otwarty do czasu jej przyjęcia.',
      action: 'Przeczytaj odpowiedź',
    },
    shared_one: 'Ten element wstrzymuje {{count, number}} SKU.',
    shared_few:
      'Ten element wstrzymuje {{count, number}} SKU, a jedna odpowiedź wystarczy dla wszystkich.',
    shared_many:
      'Ten element wstrzymuje {{count, number}} SKU, a jedna odpowiedź wystarczy dla wszystkich.',
    shared_other:
      'Ten element wstrzymuje {{count, number}} SKU, a jedna odpowiedź wystarczy dla wszystkich.',
  },
  'upcoming-deadline': {
    label: 'Termin w ciągu 30 dni',
    title: 'Wkrótce: {{title}}',
    reason: 'Termin: {{date}}. Kogo dotyczy: {{binds}}.',
    reasonConditional:
      'Termin: najwcześniej {{date}}. Przesunie się, jeśli akt UE, od którego zależy, będzie opóźniony. Kogo dotyczy: {{binds}}.',
    action: 'Zobacz termin',
  },
  'doc-not-issued': {
    label_one: '{{count, number}} SKU nie ma wystawionej deklaracji zgodności',
    label_few: '{{count, number}} SKU nie mają wystawionej deklaracji zgodności',
    label_many: '{{count, number}} SKU nie ma wystawionej deklaracji zgodności',
    label_other: '{{count, number}} SKU nie ma wystawionej deklaracji zgodności',
  },
  'doc-lapsing': {
    label_one: '{{count, number}} deklaracja zgodności wygasa w ciągu 30 dni',
    label_few: '{{count, number}} deklaracje zgodności wygasają w ciągu 30 dni',
    label_many: '{{count, number}} deklaracji zgodności wygasa w ciągu 30 dni',
    label_other: '{{count, number}} deklaracji zgodności wygasa w ciągu 30 dni',
  },
  'not-graded': {
    label_one: '{{count, number}} SKU nie ma klasy zdatności do recyklingu',
    label_few: '{{count, number}} SKU nie mają klasy zdatności do recyklingu',
    label_many: '{{count, number}} SKU nie ma klasy zdatności do recyklingu',
    label_other: '{{count, number}} SKU nie ma klasy zdatności do recyklingu',
  },
  none: {
    title: 'Nic do zrobienia',
    reason: 'Żadna z pięciu reguł nie wykryła nic do zrobienia.',
    reasonAdvisories:
      'Żadna z pięciu reguł nie wykryła nic do zrobienia, ale poniższe punkty nadal wymagają uwagi.',
    reasonEmpty: 'W tym obszarze roboczym nie ma jeszcze SKU do oceny.',
  },
  fields: {
    heavy_metals: 'metale ciężkie',
    pfas: 'PFAS',
    recycled_content: 'zawartość materiału z recyklingu',
    weight: 'masa',
    material_composition: 'skład materiałowy',
    recyclability_evidence: 'dowód zdatności do recyklingu',
    food_contact_declaration: 'deklaracja do kontaktu z żywnością',
  },
};
