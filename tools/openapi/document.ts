import { alertSchema } from '@dilasa/core/alerts';
import { nothingSchema, refusalSchema, type Endpoint } from '@dilasa/core/api';
import { appointmentSchema } from '@dilasa/core/appointments';
import { messageSchema } from '@dilasa/core/chat';
import { escalationDetailSchema } from '@dilasa/core/escalations';
import { incidentSchema } from '@dilasa/core/incidents';
import { orderSchema } from '@dilasa/core/orders';
import { patientSchema } from '@dilasa/core/patients';
import { personSchema, userSchema } from '@dilasa/core/people';
import { planItemSchema } from '@dilasa/core/plan';
import { prescriptionSchema } from '@dilasa/core/prescriptions';
import { readingSchema } from '@dilasa/core/readings';
import type { Route } from '@dilasa/server/http/route';
import { apiRoutes } from '@dilasa/server/routes';
import { stringify } from 'yaml';
import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiParameters,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { version } from '../../package.json';

const NAMED_SCHEMAS = {
  Alert: alertSchema,
  Appointment: appointmentSchema,
  Escalation: escalationDetailSchema,
  Incident: incidentSchema,
  Message: messageSchema,
  Order: orderSchema,
  Patient: patientSchema,
  Person: personSchema,
  PlanItem: planItemSchema,
  Prescription: prescriptionSchema,
  Reading: readingSchema,
  Refusal: refusalSchema,
  User: userSchema,
};

const describeJson = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });

const convertPath = ({ path }: Endpoint) => path.replaceAll(/:(\w+)/g, '{$1}');

function describeOperation({ endpoint, requiresToken }: Route): ZodOpenApiOperationObject {
  const { params = nothingSchema, query = nothingSchema } = endpoint;
  return {
    summary: endpoint.summary,
    security: requiresToken ? undefined : [],
    requestParams: { path: params, query } as ZodOpenApiParameters,
    requestBody: endpoint.body && describeJson(endpoint.body),
    responses: {
      200: { description: 'Success', ...describeJson(endpoint.response) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** Returns the OpenAPI document of `apiRoutes` as YAML. */
export function generateOpenApiYaml(): string {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of apiRoutes) {
    const path = convertPath(route.endpoint);
    const method = route.endpoint.method.toLowerCase();
    paths[path] = { ...paths[path], [method]: describeOperation(route) };
  }

  const document = createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Dilasa', version },
      servers: [{ url: '/api' }],
      security: [{ token: [] }],
      paths,
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
        responses: { Refusal: { description: 'Any 4xx or 5xx', ...describeJson(refusalSchema) } },
        schemas: NAMED_SCHEMAS,
      },
    },
    {
      override: ({ jsonSchema }) => {
        // Zod repeats each `format` as a long regular expression.
        if (jsonSchema.format) delete jsonSchema.pattern;
        // A later release may add fields to a response.
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
  return stringify(document, { aliasDuplicateObjects: false });
}
