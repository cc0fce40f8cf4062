export const spanish = {
  ingredients: `
    aceite aceituna agua albahaca alga almidón alubia arándano azúcar azúcares ácido calabacín calabaza caldo caña
    caramelo carne cereales cereza chile ciruela clavo cobertura comino crema dextrosa especia espinaca extracto
    fermento fécula fibra frambuesa frijol fructosa fruta galleta glucosa goma grasa harina hierba hierro hoja
    hojuela hortaliza jarabe jengibre judía jugo laurel limón linaza maltodextrina manteca masa miel naranja oliva
    orégano pan papa pasa patata pavo pectina pepino pera perejil pimentón pimienta pimiento polvo proteína puerro
    pulpa puré remolacha romero sal salvado semilla sodio tomillo uva vainilla verdura vinagre vitamina yuca
    zanahoria zumo`,
  others: `
    acidez acidulante agente al alimento alto antioxidante añadido añadidos aromatizante azul blanco cocido
    colorante como con concentrado conservador conservante contenido corrector de del derivado descremada
    deshidratado desnatada dulce ecológico edulcorante el elaborado emulgente emulsificante emulsionante en entera
    entero espesante estabilizador estabilizante este fresco gasificante graso hecho hidrogenado idéntico integral
    la las los marina mezcla modificado molido negra negro nuevo para pasteurizada picante por potenciador
    procedente procesa producto que refinado regulador relleno rojo sabor saborizante seco sólido su tostado trozo
    una vegetal vegetales verde virgen yodada`,
};
