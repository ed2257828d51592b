import { instructionsFor } from '@ironcue/domain/ai-build/instructions';
import type { BuildRequest } from '@ironcue/domain/ai-build/request';
import { weekPlanSchema } from '@ironcue/domain/ai-build/week-plan';
import type { ProgrammeModel } from '@server/services/programme-model';
import type { Settings } from '@server/settings';
import { z } from 'zod';

// A reply that was cut off is a 200 as well.
const finishedChoice = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string(), refusal: z.literal('').nullish() })
});
const completionSchema = z.object({ choices: z.tuple([finishedChoice]) });

function chatOf(request: BuildRequest): object {
  return {
    messages: [
      { role: 'system', content: instructionsFor(request) },
      { role: 'user', content: JSON.stringify(request) }
    ],
    temperature: 0.4,
    // With the instructions, it fits the 4,096 tokens that small machines allow.
    max_tokens: 2800,
    stream: false,
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'week_plan',
        strict: true,
        schema: z.toJSONSchema(weekPlanSchema(request))
      }
    }
  };
}

/** Speaks the chat-completions protocol of llama.cpp, Ollama and vLLM. */
export function createChatModel({
  AI_BASE_URL,
  AI_MODEL,
  AI_API_KEY
}: Settings): ProgrammeModel | undefined {
  if (!AI_BASE_URL) {
    return undefined;
  }

  return {
    async planWeek(request, signal) {
      const response = await fetch(`${AI_BASE_URL}/chat/completions`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(AI_API_KEY && { authorization: `Bearer ${AI_API_KEY}` })
        },
        body: JSON.stringify({ model: AI_MODEL, ...chatOf(request) }),
        // The goal goes to the named server and no other.
        redirect: 'error',
        signal
      });

      if (!response.ok) {
        throw new Error(
          `The model server answered ${response.status}: ${(await response.text()).slice(0, 300)}`
        );
      }

      const [choice] = completionSchema.parse(await response.json()).choices;

      return JSON.parse(choice.message.content);
    }
  };
}
