/**
 * Common label words of languages that the reader does not know, and that share many words with one it does.
 * "Água, sal, cacau, aroma natural" is not Spanish, and its "leite" is not in the Spanish tables.
 */
export const FOREIGN_WORDS = [
  // Portuguese
  `alho animais aquoso azeite azeitona açúcar baunilha branco cacau carboidratos cebola cenoura cereais cloreto
   coalhada conter contém corante desidratada desidratado ervilha especiarias espessante essenciais extrato
   farinha feijão flocos frango gaseificada glicosídeos gordura graxos hidrolisada hidrolisado laranja limão
   lático maçã melhorador milho minerais molho morango mostarda naturais pimenta pode polpa preto produto pó
   realçador salmoura sem soro suco sumo suíno umectante urucum vegetais vermelho xarope óleo`,
  // Dutch
  `aardappel azijn bevat bloem citroenzuur conserveermiddel een gemodificeerd gist ingrediënten kan kleurstof
   knoflook kruiden meel natuurlijk niet olie peper plantaardige poeder raapolie rijsmiddel specerijen stroop
   suiker uit voedingszuur zetmeel zonder zonnebloemolie zout zuurteregelaar`,
  // Polish, Czech and Slovak
  `cukier cukr kwas mięso mouka mąka olej oraz proszku przyprawy ryż skrobia składniki složení sok syrop voda woda`,
  // Nordic languages
  `ingredienser mjöl och og olja socker sokeri sukker suola vand vann vatten vesi`,
  // Catalan, Romanian, Turkish, Hungarian, Croatian and Indonesian
  `aigua amb apă blat brašno cukor făină gula llet minyak ous sare tepung tuz ulei víz yağı zahăr şeker šećer`,
].join(' ');
