//nolint:misspell // The text is Spanish.
package vocabulary

import "strings"

// Spanish is the vocabulary of Spanish as written in Mexico, Spain and South America.
var Spanish = indexLanguage(
	Language{
		Abbreviations: map[string]string{
			"q": "que", "k": "que", "ke": "que", "d": "de", "pa": "para", "xq": "porque",
			"pq": "porque", "tmb": "tambien", "tb": "tambien", "xfa": "porfa", "msj": "mensaje",
			"mnn": "manana", "mna": "manana", "mnna": "manana", "oy": "hoy", "hoi": "hoy",
			"aller": "ayer", "ayr": "ayer", "sita": "cita", "cta": "cita", "benta": "venta",
			"yevo": "llevo", "yamar": "llamar", "yamarle": "llamarle", "ablar": "hablar",
			"prox": "proximo", "ase": "hace", "boy": "voy", "kiere": "quiere", "ola": "hola",
		},
		Keywords: strings.Fields(`vendi vendimos compro compraron llevo recuerdame recordarme
			recordatorio acuerdame avisame olvide agenda agendame agendar reunion videollamada
			demostracion desayuno llamar llamarle hablarle escribirle seguimiento registra cancela
			elimina devolvio manana antier anteayer anoche lunes miercoles jueves viernes sabado
			febrero septiembre octubre noviembre diciembre proximo proxima semana minutos mediodia
			docena ganancia inventario ojala`),
		TaskOpenings: map[string]string{
			"le marque": "marcarle", "le marco": "marcarle", "le llame": "llamarle", "le llamo": "llamarle",
			"le hable": "hablarle", "le hablo": "hablarle", "le escriba": "escribirle",
			"le escribo": "escribirle", "le mande": "mandarle", "le mando": "mandarle",
			"le lleve": "llevarle", "le llevo": "llevarle", "le cobre": "cobrarle", "le cobro": "cobrarle",
			"llame": "llamar", "escriba": "escribir", "recuérdale": "recordarle", "del": "el",
		},
		VerbEndings: map[string]Tag{
			"ó": PastForm, "é": PastForm, "í": PastForm, "aron": PastForm, "eron": PastForm, "aba": PastForm,
			"rle": DeliveryVerb, "ar": CommonWord, "ir": CommonWord, "rse": CommonWord,
			"rme": CommonWord, "ísima": CommonWord, "ísimo": CommonWord,
		},
		Inflections: []Inflection{
			{"", "s"}, {"", "es"}, {"z", "ces"}, {"o", "ito"}, {"o", "itos"}, {"a", "ita"}, {"a", "itas"},
			{"os", "itos"}, {"as", "itas"}, {"e", "ito"}, {"e", "itos"}, {"", "cito"}, {"", "citos"},
		},
	},
	[]phraseTable{spanishGrammar, spanishRequests, spanishQuestions, spanishAmounts, spanishCalendar},
	[]valueTable{spanishNumbers, spanishCalendarValues},
)

var spanishGrammar = phraseTable{
	Determiner: `el, la, los, las, un, una, unos, unas, mi, mis, tu, tus, su, sus, nuestro, nuestra,
		este, esta, estos, estas, ese, esa, esos, esas, otro, otra, otros, otras, todo, toda, todos,
		todas, cada, algun, alguna, algunos, algunas, varios, varias, al, del`,
	IndefiniteArticle: `otro, otra`,
	Pronoun: `yo, me, nos, le, les, lo, se, ella, ellas, ellos, usted, nosotros, conmigo, alguien,
		algo, eso, esto, que, aqui, ahi, alla, he, ha, han, hemos`,
	Clitic:      `me, nos, se, le, les, lo, los, la, las`,
	Copula:      `es, son, sera`,
	Preposition: `en, por, desde, hasta, hacia, entre, sin, tras, antes, despues, durante, o, como`,
	Conjunction: `y, e, &, +, mas, ademas de, junto con`,
	ClauseBreak: `pero, porque, aunque, entonces, asi que, sino`,
	Adverb: `ya, tambien, solo, nomas, apenas, recien, justo, mas, muy, ahora, ahorita, luego,
		todavia, aun, siempre, finalmente, por fin, al fin|final, otra vez, de nuevo, ademas, si,
		pronto, hace rato|ratito, hace un rato|ratito|momento, al rato, nuevamente, urgente`,
	Of:             `de, del`,
	With:           `con`,
	Recipient:      `a`,
	Beneficiary:    `para`,
	ObjectMarker:   `a, al, donde`,
	Topic:          `sobre, acerca de, de`,
	Complementizer: `que, de, para, sobre, lo de, -`,
	NameArticle:    `el, la`,
	NameConnector:  `de, del, el, la, los, las, y, con, para, en`,
	Honorific: `sr, sra, srta, senor, senora, senorita, seno, don, dona, dr, dra, doctor, doctora,
		lic, licenciado, licenciada, ing, maestra, maestro, profe, tia, tio, comadre, compadre`,
	Relation: `cliente, clienta, prospecto, prospecta, socio, socia, amigo, amiga, vecino, vecina,
		primo, prima, hermano, hermana, mama, papa, madre, padre, esposo, esposa, marido, hijo, hija,
		jefe, jefa, cunada, cunado, suegra, sobrina, abuela, companera, chica, chico, muchacha,
		que se llama, de nombre`,
	Homonym: `luz, rosa, sol, paz, cruz, flor, mar, alba, aurora, blanca, clara, dulce, estrella,
		esperanza, gloria, consuelo, dolores, mercedes, pilar, rocio, soledad, victoria, angel, alma,
		paloma, perla, violeta, margarita, jazmin, celeste, nieves, reyes, santos, domingo, julio,
		abril, marco, leon, flores, rosas, rios, torres, campos, luna, vega, blanco, moreno, rubio,
		bravo, franco, prado, mesa, mora, romero, oliva, calle, salas, casas, fuentes, linda, vale`,
	Idiom: `hasta manana|luego|pronto, nos vemos luego|pronto, mas tarde, nada mas, no mas, en venta,
		a la venta, no hay problema, o sea, devolver|devolverle|regresarle la llamada,
		recibo|factura|pago|cuenta|boleta de luz, te aviso|cuento|comento|digo|pido|encargo|informo,
		sin falta, por cierto, te aviso|cuento|comento|digo|informo que, le|les llevo,
		me recuerda|recuerdas a, ver si|como`,
	CommonWord: `ser, estoy, estan, estar, hay, tiene, tienen, tener, hacer, hago, hizo, va, van, ir,
		vino, paso, llego, dijo, dice, llamo, escribio, gusto, encanto, quedo, sale, salir, vende,
		vendo, vendio, venda, venden, compra, compre, compras, compran, comprara, lleva, lleve, llevan,
		llevara, lleno, llave, paga, pague, pagara, probar, probo, usar, tomar, olvido, acabo, nuevo,
		nueva, nuevos, nuevas, bien, buen, buena, feliz, contenta, contento, mismo, misma, mucho,
		muchos, muchas, poco, vez, veces, resto, completo, rapido, anterior, equipo, grupo, gente,
		familia, ninos, hijos, amigas, clientes, clientas, prospectos, socios, socias, lider, lideres,
		patrocinador, patrocinadora, proveedor, empresa, soporte, dentista, medico, contador, contadora,
		banco, escuela, colegio, iglesia, gimnasio, oficina, casa, tienda, local, club, mercado, plaza,
		centro, salon, bodega, almacen, farmacia, trabajo, paqueteria, correos, oxxo, dinero, plata,
		pagos, factura, facturas, recibo, renta, alquiler, precios, pedido, pedidos, producto,
		productos, mercancia, catalogo, catalogos, folletos, lista, fotos, resultados, negocio, entrega,
		cumpleanos, cumple, telefono, correo, mensaje, persona, promo, promocion, oferta, campana,
		domicilio, cosa, cosas, nota, vendia, manzana, recuerdo, contesto, llevas, lavar, correr, leer,
		nadar, dejar, traer, sacar, rezar, votar, orar`,
	Greeting: `hola, holi, buenas, buen dia, buenos dias, buenas tardes|noches, que tal|onda,
		como estas`,
	Thanks: `gracias, muchas|mil gracias, adios, chao, chau`,
	Help:   `ayuda, que puedes|sabes hacer, como funciona|funcionas, quien eres`,
	Filler: `oye, oiga, mira, fijate, fijate que, bueno, pues, eh, vale, dale, che, listo, lia, jaja,
		jeje, ah, ay, que crees, sabes que, resulta que, po, anda, perfecto`,
	Wish: `quiero, quisiera, me gustaria|encantaria`,
	PoliteRequest: `por favor, x favor, porfavor, porfa, porfis, por fa, favor de, puedes, podrias,
		podes, me puedes|podrias|podes|puede, quiero|necesito que, ayudame a, me ayudas a,
		me agendas|programas|apuntas|anotas|registras|pones|recuerdas|avisas`,
}
