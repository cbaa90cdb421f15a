#!/usr/bin/env node
import { requireSupportedMachine } from './machine.js';

requireSupportedMachine();
import('../backend/dist/main.js');
