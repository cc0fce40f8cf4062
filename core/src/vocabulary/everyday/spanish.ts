export const spanish = {
  ingredients: `
    abeja aceite aceituna achicoria agua albahaca alga algarrobo almidón alubia arándano ave azúcar azúcares ácido
    álcali biotina caballo calabacín calabaza calcio caldo caña caramelo carne caroteno celulosa cereales cereza
    chile chispa ciruela clavo cobertura cobre col comino condimento copos crema cuajo cultivo dextrosa diglicéridos
    enzima esencia especia espinaca extracto fermento fécula fibra fósforo frambuesa frijol fructosa fruta galleta
    germen glicerina glicerol glucosa goma grasa haba harina helado hierba hierro hoja hojuela hortaliza humo
    inulina jarabe jengibre judía jugo laca lactasa laurel limón linaza magnesio maltodextrina maltosa manteca
    margarina masa melaza miel mijo monoglicéridos nabina naranja niacina oliva orégano óxido pan papa pardina pasa
    patata pavo pechuga pectina pepino pera perejil pimentón pimienta pimiento pipa piridoxina poliglicerol
    polisorbato polvo potasio proteína puerro pulpa puré quinua remolacha riboflavina riñones romero sacarosa sal
    salvado semilla silicio sodio sopa taurina tiamina tocoferol tocoferoles tomillo uva vainilla vainillina verdura
    vinagre vitamina yodo yuca zanahoria zumo`,
  others: `
    acidez acidulante aditivo agente agregado agricultura ahumado aislado al alimento alta alto amargo anhidra antes
    antiaglomerante antioxidante añadido añadidos aromatizante aromática azul árbol bajo basado bebida blanca blanco
    bonita cada caducidad carbonatada cálcico clara cocido colorante comestible como completo con concentrado
    condensada conservador conservante conservar consumir contenido corrector cuales de del derivado descremada
    deshidratada deshidratado desnatada después dorado dulce ecológica ecológico edulcorante el elaborado emulgente
    emulsificante emulsionante en endulzante enriquecida entera entero envasado espesante esta estabilizador
    estabilizante este etílico fecha ferroso fortificada fólico fraccionado fresca fresco gasificante gelificante
    graso hacer hecho hidrogenado hidrolizada hornear hueso humectante idéntico inflado integral invertido la las
    leudante los lote lugar madre mantener mar marina mascabado más mezcla modificada modificado molida molido negra
    negro neto nuevo nutricional orgánico origen oscuro otras otros para pasteurizada pasteurizado picante por
    porción potenciador preferentemente preparado procedente procesa procesada procesado producto proporción que
    químico reconstituida reducido refinado regulador rehidratada relleno rojo sabor saborizante saturadas seco
    según sobre sólido su sus tamaño tostado tratamiento trocitos trozo una valor vegetal vegetales verde virgen
    yodada`,
};
