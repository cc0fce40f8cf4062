/**
 * Common label words of languages that the reader does not know, and that share many words with one it does.
 * "Água, sal, cacau, aroma natural" is not Spanish, and its "leite" is not in the Spanish tables.
 */
export const FOREIGN_WORDS = [
  // Portuguese
  `açúcar farinha óleo gordura cacau xarope suco sumo com em não sem pó contém conter pode milho
   cebola alho pimenta polpa extrato azeite soro morango laranja limão maçã frango suíno molho espessante
   umectante realçador corante vermelho feijão`,
  // Dutch
  `suiker zout olie bloem meel zetmeel stroop gist azijn ui poeder kruiden specerijen van met het bevat kan
   ingrediënten plantaardige natuurlijk zonnebloemolie raapolie voedingszuur citroenzuur aardappel magere volle vet`,
  // Polish, Czech and Slovak
  `składniki cukier sól woda mąka olej ryż skrobia kwas aromat syrop oraz proszku przyprawy mięso sok složení cukr voda mouka`,
  // Nordic languages
  `socker sukker vatten vand vann och og olja mjöl ingredienser sokeri suola vesi`,
  // Catalan, Romanian, Turkish, Hungarian, Croatian and Indonesian
  `aigua llet amb blat ous zahăr apă sare ulei făină şeker tuz yağı cukor víz šećer brašno gula garam minyak tepung dan`,
].join(' ');
