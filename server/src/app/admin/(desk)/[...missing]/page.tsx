import { notFound } from 'next/navigation';
import { staffPage } from '../../../../lib/staff/guard';

export default staffPage('editor', notFound);
