import { wordSet } from '../platform/tables/words.js';

// What companies call our columns. These only ever suggest a match, which a person then confirms.
const HEADINGS = {
  sku_code:
    'SKU, SKU no, item, item no, item number, item code, article, article no, article number, product code, product no, internal reference, Artikel, Artikelnummer, Artikel-Nr, Art-Nr, code article, référence, référence article, código, código de artículo, referencia, codice, codice articolo, artikelcode, indeks, kod produktu, kod towaru, código do artigo',
  sku_name:
    'name, product, product name, item name, description, item description, Bezeichnung, Artikelbezeichnung, Artikelname, Produkt, Produktname, désignation, libellé, nom, produit, nombre, descripción, producto, nome, descrizione, prodotto, naam, omschrijving, nazwa, nazwa produktu, descrição, designação, produto',
  grade:
    'recyclability, recyclability grade, Recyclingfähigkeit, Stufe, Leistungsstufe, recyclabilité, classe, reciclabilidad, calidad, riciclabilità, recyclebaarheid, klasse, klasa, reciclabilidade',
  markets:
    'market, countries, country, sold in, Märkte, Markt, Länder, Land, marchés, pays, mercados, países, mercati, paesi, markten, landen, rynki, kraje',
  doc_state:
    'DoC, DoC status, declaration of conformity, Konformitätserklärung, déclaration de conformité, declaración de conformidad, dichiarazione di conformità, conformiteitsverklaring, deklaracja zgodności, declaração de conformidade',
  doc_valid_until:
    "valid until, DoC expiry, expiry date, gültig bis, valable jusqu'au, válida hasta, valida fino al, geldig tot, ważna do, válida até",
  gtin: 'EAN, EAN-13, EAN code, UPC, barcode, GTIN/EAN, Strichcode, code-barres, código de barras, codice a barre, streepjescode, kod kreskowy, kod EAN',
  food_contact:
    'Lebensmittelkontakt, contact alimentaire, contacto alimentario, contatto alimentare, voedselcontact, kontakt z żywnością, contacto alimentar',
  component:
    'component name, part, part name, packaging component, Komponente, Bestandteil, Packmittel, composant, componente, onderdeel, element, komponent',
  material: 'Werkstoff, matériau, matière, materiale, materiaal',
  part_code:
    'part no, part number, component code, component no, supplier part no, supplier item no, Teilenummer, Packmittelnummer, Lieferantenartikelnummer, référence fournisseur, código de pieza, codice componente, onderdeelnummer, numer części, código da peça',
  material_category:
    'category, Annex II category, Materialkategorie, Kategorie, catégorie, categoría, categorie, kategoria',
  weight_g:
    'weight, unit weight, component weight, packaging weight, mass, Gewicht, Einzelgewicht, Stückgewicht, poids, peso, waga, masa',
  quantity:
    'qty, count, Menge, Anzahl, quantité, qté, cantidad, quantità, aantal, ilość, quantidade',
  weight_share:
    'share, weight %, Anteil, Gewichtsanteil, proportion, porcentaje, quota, aandeel, udział, percentagem',
  packaging_level:
    "level, packaging type, Verpackungsebene, Verpackungsart, niveau d'emballage, nivel de envase, livello di imballaggio, verpakkingsniveau, rodzaj opakowania, nível de embalagem",
  supplier:
    'supplier name, vendor, vendor name, Lieferant, fournisseur, proveedor, fornitore, leverancier, dostawca, fornecedor',
  supplier_email:
    'email, e-mail address, vendor email, contact email, E-Mail Lieferant, courriel, correo, correo electrónico',
  supplier_language: 'language, Sprache, langue, idioma, lingua, taal, język',
  missing_fields:
    'missing, missing data, gaps, fehlende Angaben, données manquantes, datos que faltan, dati mancanti, ontbrekende gegevens, brakujące dane, dados em falta',
  market: 'country, Markt, Land, marché, pays, mercado, país, mercato, paese, rynek, kraj',
  year: 'Jahr, année, año, anno, jaar, rok, ano',
  period:
    'month, quarter, Monat, Quartal, Zeitraum, mois, trimestre, période, mes, periodo, mese, maand, kwartaal, miesiąc, kwartał, okres',
  units:
    'units sold, quantity, qty, volume, Stück, Stückzahl, Menge, Absatz, unités, quantité, unidades, cantidad, pezzi, quantità, stuks, aantal, sztuki, ilość, quantidade',
};

export const USUAL_HEADINGS = new Map(
  Object.entries(HEADINGS).map(([column, words]) => [column, wordSet(words)]),
);
