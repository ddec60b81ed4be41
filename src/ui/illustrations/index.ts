export { Illustration } from './Illustration';
export { Logo } from './Logo';
export { PetFace } from './PetFace';
