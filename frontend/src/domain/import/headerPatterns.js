/**
 * English and Spanish column headers. Each list is in order of preference, and each pattern must match
 * a whole header as normalizeHeader returns it.
 */

/** Spaces are optional in the result, so that 'FIRSTNAME' matches 'first name'. */
function compilePatterns(...sources) {
  return sources.map((source) => new RegExp(`^(${source.replaceAll(' ', ' ?')})$`));
}

const PERSON =
  '(customers?|clients?|contacts?|buyer|partner|member|distributor|consultant|associate|prospect|person|' +
  'client[ea]s?|contactos?|compradora?|soci[oa]|distribuidora?|consultora?|asociad[oa]|miembro|prospecto|persona)';
const SELLER = '(distributor|consultant|associate|partner|distribuidora?|consultora?|asociad[oa]|soci[oa])';
const PRODUCT = '(products?|items?|productos?|articulos?)';
const SPONSOR = '(sponsor|upline|enroller|patrocinadora?|auspiciadora?)';
const NUMBER = '(number|numero|num|nro|no|n)';
const PER_UNIT = '( (per unit|each|unitarios?|unit|por unidad|unidad|c u))?';

const buildPhoneSource = (word) =>
  `(${PERSON} |${NUMBER} )?(${word})( ${NUMBER}| ${PERSON})?( \\d+)?( value)?`;

export const HEADER_PATTERNS = {
  fullName: compilePatterns(
    `${PERSON} name|nombre ${PERSON}|(full|display) name|nombre completo|nombres? y apellidos?|apellidos? y nombres?`,
  ),
  personRole: compilePatterns(`${PERSON}|sold to|vendido a`),
  seller: compilePatterns(`(nombre )?${SELLER}( name)?`),
  bareName: compilePatterns('names?|nombres?'),
  givenName: compilePatterns('(first|given) name|first|primer nombre|nombre pila'),
  middleName: compilePatterns('(middle|additional) name|segundo nombre'),
  familyName: compilePatterns(
    '(last|family) name|last|surname|apellidos?|primer apellido|apellido (paterno|1)',
  ),
  secondFamilyName: compilePatterns('segundo apellido|apellido (materno|2)'),
  phone: compilePatterns(
    buildPhoneSource('(phone )?(mobile|cell)( phone)?|(telefono |tel )?(movil|celular|cel)|whats app'),
    buildPhoneSource('(primary |main )?phones?|telephone|tel|tlf|tfno|telefonos?( principal)?|fono'),
    buildPhoneSource('home phone|(telefono|tel) (particular|casa|fijo)|particular'),
    buildPhoneSource('(business|work|other) phone|(telefono|tel) (trabajo|oficina)|otro telefono'),
    buildPhoneSource('(phone|telefono|tel|celular) (o |or )?whats app|contact number|numero contacto'),
  ),
  contactType: compilePatterns(`(${PERSON} )?type|tipo( ${PERSON})?`),
  notes: compilePatterns('notes?|notas?|comments?|comentarios?|observacion(es)?|remarks'),
  followUpDays: compilePatterns('follow up (days|interval)|dias seguimiento'),
  externalId: compilePatterns(
    `${PERSON} (id|${NUMBER})|(id|codigo|${NUMBER}) ${PERSON}`,
    `id( ${NUMBER})?|codigo`,
  ),
  sponsorExternalId: compilePatterns(`${SPONSOR} (id|${NUMBER})|(id|codigo|${NUMBER}) ${SPONSOR}`),
  sponsorName: compilePatterns(`${SPONSOR} name|nombre ${SPONSOR}`, SPONSOR),
  rank: compilePatterns('(current |paid |paid as )?rank|rango( actual)?'),
  month: compilePatterns('month|mes|period|periodo'),
  partnerPoints: compilePatterns(
    'ppv|personal (points|volume|pv)|puntos personales|volumen personal',
    '(monthly )?points|puntos( mes| mensuales| volumen)?|volume points|p v|v p|pts',
    'volumen?',
  ),
  productName: compilePatterns(
    `${PRODUCT} name|nombre ${PRODUCT}`,
    PRODUCT,
    'name|nombre',
    `(${PRODUCT} )?description|descripcion( ${PRODUCT})?|concepto|detalle`,
  ),
  productVariant: compilePatterns(
    'flavou?r|sabor|scent|aroma|shade|tono|colou?r|variante?',
    'size|tamano|talla|presentacion',
  ),
  sku: compilePatterns(
    `sku( ${NUMBER})?`,
    `(${PRODUCT} )?code|(${PRODUCT}|stock|part) (${NUMBER}|id)|${NUMBER} ${PRODUCT}|(codigo|cod|clave)( ${PRODUCT})?|ref|reference|referencia`,
  ),
  price: compilePatterns(
    `(unit|retail|sales?|selling|customer) price|price retail|(precio|p) (unitario|unit|u|venta|publico|venta publico|cliente)|p v p`,
    `(price|precio)${PER_UNIT}`,
    'retail|list price|msrp|suggested retail( price)?|precio (lista|sugerido|catalogo)',
    `valor${PER_UNIT}`,
  ),
  cost: compilePatterns(
    `(unit |my )?cost|(cost|costo|coste|mi costo)${PER_UNIT}`,
    'wholesale|(cost|wholesale|purchase|distributor|member) price|price (cost|wholesale|distributor|member)|(precio|p) (costo|coste|compra|distribuidor|mayoreo|mayorista|socio)',
  ),
  unitPoints: compilePatterns(`(unit |volume )?(points|puntos|puntos volumen|p v|v p|pts)${PER_UNIT}`),
  daysPerUnit: compilePatterns(
    `(days|dias)( supply| duracion| suministro| uso)?${PER_UNIT}|supply days|duracion( dias)?`,
  ),
  stock: compilePatterns(
    '(in |opening )?stock|(stock |qty |quantity |units )?on hand|inventory|existencias?|inventario|disponibles?',
    'quantity|qty|units|cantidad|cant|unidades|uds|piezas|pzas',
  ),
  expiresOn: compilePatterns(
    '(expiry|expiration|exp)( date)?|expires( on)?|best (before|by)|use by|(fecha |f )?(caducidad|cad|vencimiento|venc|vc?to|expiracion)|caduca|vence|consumo preferente',
  ),
  archivedOn: compilePatterns('archived on|archivado'),
  saleDate: compilePatterns(
    '(sale|order|purchase) date|date (sale|sold)|fecha (venta|pedido|compra)',
    'date|fecha',
    'dia',
  ),
  qty: compilePatterns('(quantity|qty|units)( sold)?|(cantidad|cant|unidades|uds|piezas|pzas)( vendidas?)?'),
  lineTotal: compilePatterns(
    '(line |net )?total|total (price|amount|venta|neto|a pagar)|(importe|monto|precio|valor) total',
    'amount|importe|monto',
    'sub total',
  ),
  saleStatus: compilePatterns('((order|sale) )?status|(estado|estatus)( (pedido|venta|orden))?'),
  discount: compilePatterns('discount( amount)?|disc|descuento|dcto|dscto|dto'),
};
