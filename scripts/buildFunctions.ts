import { buildSync } from 'esbuild';
import { productionFunctionsBuild } from './tooling/functionsBuild';

buildSync(productionFunctionsBuild);
