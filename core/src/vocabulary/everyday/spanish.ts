export const spanish = {
  ingredients: `
    abeja aceite aceituna achicoria aderezo agua albahaca alcachofa alcaparra alga algarrobo almidón alubia arándano
    ave azúcar azúcares ácido álcali biotina boniato caballo calabacín calabaza calcio caldo caña caramelo carne
    caroteno cártamo celulosa cera cereales cereza chile chispa ciruela clavo cobertura cobre col comino condimento
    copos crema cuajo cultivo dextrosa diglicéridos eneldo enzima esencia especia espinaca espirulina extracto
    fermento fécula fibra fósforo frambuesa frijol fructosa fruta galleta germen glicerina glicerol glucosa goma
    grasa grosella haba harina helado hibisco hierba hierro hinojo hoja hojuela hortaliza humo inulina jalea jarabe
    jengibre judía jugo laca lactasa lactona laurel limón linaza lino magnesio maltodextrina maltosa mandioca manteca
    manzanilla margarina masa melaza menta miel mijo monoglicéridos nabina naranja niacina oleorresina oliva orégano
    óxido pan papa pardina pasa patata pavo pechuga pectina pepino pera perejil pimentón pimienta pimiento pipa
    piridoxina planta poliglicerol polisorbato polvo potasio proteína puerro pulpa puré quinua raíz rábano remolacha
    riboflavina riñones romero sacarosa sal salvado sazonador semilla silicio sodio sopa taurina tiamina tocoferol
    tocoferoles tomillo uva vainilla vainillina verdura vinagre vitamina yodo yuca zanahoria zumo`,
  others: `
    abierto acidez acidulante aditivo agente agregado agricultura ahumado aislado al alimento alta alto amargo
    amarilla ambiente anhidra antes antiaglomerante antioxidante añadida añadido añadidos aromatizante aromática
    azul árbol bajo basado bebida blanca blanco bonita cada caducidad calle cantidad carbonatada cálcico clara
    cocido colorante comestible como completo con concentrado condensada confitado conservador conservante conservar
    consumir consumo contenido corrector cuales cubierta de del derivado descremada deshidratada deshidratado
    desnatada después dorado dulce durante ecológica ecológico edulcorante efecto el elaborado emulgente
    emulsificante emulsionante en endulzante enriquecida entera entero envasado espesante esta estabilizador
    estabilizante este etílico fabricado fecha ferroso fina fortificada fólico fraccionado fresca fresco fuente
    gasificante gelificante graso hacer hasta hecho hidrogenado hidrolizada hidrolizado hornear hueso humectante
    idéntico inflado integral invertido la las leudante los lote lugar luz madre malla mantener mar marina mascabado
    más mezcla mismo mínimo modificada modificado molida molido negra negro neto nuevo nutricional orgánico origen
    oscuro otras otros para pasteurizada pasteurizado peso picante por porción potenciador preferentemente preparado
    procedente procesa procesada procesado producto proporción puro que químico reconstituida recubrimiento reducida
    reducido refinado regulador rehidratada rellena relleno roja rojo sabor saborizante saturadas seca seco según
    sobre sólido su sus tamaño tostado tratamiento troceado trocitos trozo una valor vegetal vegetales verde vez
    virgen yodada`,
};
