paths:
  /groups/{groupId}/polls:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: createPoll
      summary: Create a poll (captain)
      description: Refused with `poll_limit_reached` when 10 polls are open.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, question, options]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                question: { type: string, minLength: 1, maxLength: 200 }
                options:
                  type: array
                  minItems: 2
                  maxItems: 6
                  items: { $ref: './common.yaml#/components/schemas/Name' }
                closesAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/polls/{pollId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
      - $ref: '#/components/parameters/PollId'
    delete:
      operationId: deletePoll
      summary: Delete a poll with its votes (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/polls/{pollId}/vote:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
      - $ref: '#/components/parameters/PollId'
    put:
      operationId: castVote
      summary: Cast or change the user's one vote
      description: Refused with `poll_closed` after the closing time.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [optionIndex]
              properties:
                optionIndex: { type: integer, minimum: 0, maximum: 5 }
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/polls/{pollId}/close:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
      - $ref: '#/components/parameters/PollId'
    post:
      operationId: closePoll
      summary: Close a poll now (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  parameters:
    PollId:
      name: pollId
      in: path
      required: true
      schema: { $ref: './common.yaml#/components/schemas/Id' }

  schemas:
    Poll:
      type: object
      additionalProperties: false
      required: [id, authorId, question, options, closesAt, isClosedEarly, createdAt, votes]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        authorId: { type: string, description: A membership id. }
        question: { type: string }
        options: { type: array, items: { type: string } }
        closesAt: { type: [string, 'null'] }
        isClosedEarly: { type: boolean, description: Whether a captain closed the poll. }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        votes: { type: array, items: { $ref: '#/components/schemas/Vote' } }
    Vote:
      type: object
      additionalProperties: false
      required: [userId, optionIndex]
      properties:
        userId: { $ref: './common.yaml#/components/schemas/Id' }
        optionIndex: { type: integer }
